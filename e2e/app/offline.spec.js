import { nodeCipher } from '../../dev/testing/nodeCipher';
import { sharingQueryKeys } from '../../src/hooks/sharingQueryKeys';
import { test as base, expect } from '../support/fixtures';
import {
  clickButton,
  fillInputs,
  getInput,
  getSectionTile,
  openTab,
} from '../support/interactions';

const BEDTIME_ROUTINE = 'Two books, then the gray bunny';

const test = base.extend({
  child: async ({ parent }, use) => use(await parent.post('/v1/children', { name: 'Leo' })),

  link: async ({ parent, child }, use) =>
    use(await parent.post('/v1/share-links', { childIds: [child.id], durationHours: 4 })),
});

async function openChildEditor(page) {
  await getSectionTile(page, 'Children').click();
  await clickButton(page, /^Leo/);
}

async function editChild(page, textsByLabel, { isOffline = false } = {}) {
  await openChildEditor(page);
  await page.context().setOffline(isOffline);
  await fillInputs(page, textsByLabel);
  await clickButton(page, 'Save');
  await expect(getInput(page, 'Allergies')).toBeHidden();
}

function getPendingBadge(page) {
  return page.getByText('Pending', { exact: true }).filter({ visible: true }).first();
}

/**
 * Reloads the app without a connection, and returns a function that reconnects it. An offline
 * browser could not load the app's own files, so only the API and `navigator.onLine` are cut off.
 */
async function restartOffline(page, server) {
  await page.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/\/v1\/events$/, (socket) => socket.close());
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }),
  );
  await page.context().setOffline(false);
  await page.reload();

  return async function reconnect() {
    await page.unrouteAll();
    await page.evaluate(() => {
      delete navigator.onLine;
      window.dispatchEvent(new Event('online'));
    });
  };
}

function readBrowserStorage(page) {
  return page.evaluate(() => ({ ...localStorage }));
}

async function readCachedQuery(page, userId, queryKey) {
  const storage = await readBrowserStorage(page);
  const ciphertext = storage[`backsoon/${userId}/v1/queries`];
  const key = storage[`backsoon.secret.storage-key.${userId}`];
  const cache = ciphertext && JSON.parse(await nodeCipher.decrypt(ciphertext, key));
  return cache?.clientState.queries.find((query) => query.queryHash === JSON.stringify(queryKey));
}

test('acceptance check 10: an offline edit is pending, and reaches the card on reconnecting', async ({
  parent,
  link,
  openApp,
  openCard,
}) => {
  const page = await openApp(parent);
  await editChild(page, { 'Bedtime routine': BEDTIME_ROUTINE }, { isOffline: true });
  await expect(getPendingBadge(page)).toBeVisible();
  await clickButton(page, 'Back');
  await expect(getSectionTile(page, 'Children')).toContainText('Pending');

  await page.context().setOffline(false);

  await expect(getPendingBadge(page)).toBeHidden();
  const card = await openCard(link.url);
  await expect(card.locator('body')).toContainText(BEDTIME_ROUTINE);
});

test('an offline bedtime edit and an allergy from another phone both survive', async ({
  parent,
  child,
  openApp,
}) => {
  const fetchChild = () => parent.get(`/v1/children/${child.id}`);
  const [phoneA, phoneB] = [await openApp(parent), await openApp(parent)];
  await editChild(phoneA, { 'Bedtime routine': BEDTIME_ROUTINE }, { isOffline: true });
  await editChild(phoneB, { Allergies: 'peanut' });
  await expect.poll(fetchChild).toMatchObject({ allergies: 'peanut' });

  await phoneA.context().setOffline(false);

  await expect
    .poll(fetchChild)
    .toMatchObject({ allergies: 'peanut', bedtimeRoutine: BEDTIME_ROUTINE });
  await expect(phoneA.getByRole('button', { name: /^Leo/ })).toContainText('peanut');
});

test('"None" offline against "peanut" on another phone asks, and the card keeps the allergy', async ({
  parent,
  child,
  link,
  openApp,
  openCard,
}) => {
  const [phoneA, phoneB] = [await openApp(parent), await openApp(parent)];
  await editChild(phoneA, { Allergies: 'None' }, { isOffline: true });
  await editChild(phoneB, { Allergies: 'peanut' });
  await expect.poll(() => parent.get(`/v1/children/${child.id}`)).toMatchObject({ version: 2 });

  await phoneA.context().setOffline(false);

  const dialog = phoneA.getByRole('dialog', { name: 'Leo: Allergies' });
  await expect(dialog).toContainText('No known allergies');
  await expect(dialog).toContainText('peanut');
  const card = await openCard(link.url);
  await expect(card.locator('body')).toContainText('peanut');
  await expect(card.locator('body')).not.toContainText('No known allergies');
  await clickButton(dialog, 'Keep theirs');
  await expect(phoneA.getByRole('button', { name: /^Leo/ })).toContainText('peanut');
});

test('an offline edit survives a restart without a connection', async ({
  parent,
  server,
  child,
  openApp,
}) => {
  const page = await openApp(parent);
  await editChild(page, { Allergies: 'peanut' }, { isOffline: true });

  const reconnect = await restartOffline(page, server);
  await expect(getSectionTile(page, 'Children')).toContainText('Pending');
  await reconnect();

  await expect
    .poll(() => parent.get(`/v1/children/${child.id}`))
    .toMatchObject({ allergies: 'peanut' });
});

test('a start without a connection shows the links and the last entries', async ({
  parent,
  server,
  link,
  openApp,
}) => {
  await parent.get(`/c/${link.token}`);
  await parent.post(`/c/${link.token}/log`, { type: 'nap', text: 'Out after one song' });
  const page = await openApp(parent);
  const entry = page.getByText('Out after one song', { exact: true }).filter({ visible: true });
  await openTab(page, 'Activity');
  await expect(entry).toBeVisible();
  // The cache is stored at most once a second.
  for (const queryKey of [
    sharingQueryKeys.shareLinks,
    sharingQueryKeys.getLogEntries(link.liveSessionId),
  ]) {
    await expect.poll(() => readCachedQuery(page, parent.user.id, queryKey)).toBeDefined();
  }

  await restartOffline(page, server);

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await openTab(page, 'Activity');
  await expect(entry).toBeVisible();
  await openTab(page, 'Share');
  await expect(page.getByRole('button', { name: /^Revoke/ })).toBeVisible();
});

test('storage holds no code in plain text, and nothing after signing out', async ({
  parent,
  openApp,
}) => {
  await parent.put('/v1/household', { alarmCode: 'ALARM-7351' });
  const page = await openApp(parent);
  await getSectionTile(page, 'Home').click();
  await page.context().setOffline(true);
  await fillInputs(page, { 'Gate code': 'GATE-1942' });
  await clickButton(page, 'Save');
  await expect(getPendingBadge(page)).toBeVisible();

  const storage = await readBrowserStorage(page);
  expect(storage).toHaveProperty([`backsoon/${parent.user.id}/v1/outbox`]);
  expect(JSON.stringify(storage)).not.toMatch(/ALARM-7351|GATE-1942/);

  await openTab(page, 'Settings');
  await clickButton(page, /^Sign out/);
  await clickButton(page, 'Discard and sign out');
  await expect.poll(() => readBrowserStorage(page)).toEqual({});
});
