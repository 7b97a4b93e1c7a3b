import {
  expect,
  getEntryList,
  getHeading,
  getUnsentList,
  logEntry,
  readBrowserStorage,
  test as base,
  waitForOfflineCopy,
} from '../support/card';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const COPY_BANNER = /No signal. Showing the copy from .*\d:\d\d/;

const test = base.extend({
  link: async ({ createLink }, use) => use(await createLink()),

  /** A card that has stored its offline copy. */
  card: async ({ link, openCard }, use) => {
    const page = await openCard(link.url);
    await waitForOfflineCopy(page);
    await use(page);
  },
});

test('the card reloads without a signal, and returns whole with it', async ({ card }) => {
  await card.context().setOffline(true);
  await card.reload();

  await expect(card.getByText(COPY_BANNER)).toBeVisible();
  await expect(card.getByText('Blue rabbit')).toBeVisible();
  await expect(card.getByText('Alarm code')).toHaveCount(0);

  await card.context().setOffline(false);
  await expect(card.getByText('Alarm code')).toBeVisible();
  await expect(card.getByText(COPY_BANNER)).toBeHidden();
});

for (const [failure, handleRoute] of [
  ['hangs', () => {}],
  ['answers 503', (route) => route.fulfill({ status: 503, body: 'Unavailable' })],
]) {
  test(`a request that ${failure} falls back to the copy`, async ({ card, link }) => {
    await card.context().route(`${link.url}{,/**}`, handleRoute);

    await card.reload();

    await expect(card.getByText(COPY_BANNER)).toBeVisible();
    await expect(getHeading(card)).toHaveText('Leo and Ava');
  });
}

test('the copy follows an edit', async ({ card, guide, parent }) => {
  const [leo] = guide.children;

  await parent.put(`/v1/children/${leo.id}`, { ...leo, allergies: 'Sesame' });

  await expect.poll(() => readBrowserStorage(card)).toContain('Sesame');
});

test('an entry logged without a signal survives a reload and arrives once, with its time', async ({
  card,
  link,
  listEntries,
  server,
}) => {
  const loggedAt = Date.now();
  await card.clock.setFixedTime(loggedAt);
  await card.context().setOffline(true);
  await logEntry(card, { type: 'Nap', who: 'Ava' });
  await card.reload();
  await expect(getUnsentList(card)).toContainText('Nap · Ava');

  await server.advanceClock(35 * 60);
  await card.clock.setFixedTime(Date.now() + 35 * MINUTE_MS);
  await card.context().setOffline(false);

  await expect(getEntryList(card)).toContainText('Nap · Ava');
  await expect(getUnsentList(card)).toBeHidden();
  expect((await listEntries(link)).map(({ occurredAt }) => Date.parse(occurredAt))).toEqual([
    loggedAt,
  ]);
});

test('an unsent incident says to phone the parent', async ({ card }) => {
  await card.context().setOffline(true);

  await logEntry(card, { type: 'Incident', who: 'Leo' });

  await expect(getUnsentList(card).getByText('Phone the parent now.')).toBeInViewport();
  await expect(getUnsentList(card).getByRole('link', { name: 'Call Dana' })).toBeVisible();
});

test('browser storage holds no code, WiFi password, lock note or insurance', async ({ card }) => {
  await card.reload();
  await waitForOfflineCopy(card);

  const stored = await readBrowserStorage(card);

  expect(stored).toContain('Peanuts');
  expect(stored).not.toMatch(/\b(7351|9046)\b(?!-)|maple-otter|Lift the back door|EV-448201/);
});

test('revocation clears the page and the storage, and lists what was not sent', async ({
  card,
  link,
  parent,
}) => {
  await card.context().setOffline(true);
  await logEntry(card, { type: 'Note', text: 'Out of wipes' });
  await parent.post(`/v1/share-links/${link.id}/revoke`);

  await card.context().setOffline(false);

  await expect(getHeading(card)).toHaveText('This link is no longer active.');
  await expect(card.getByText('Note: Out of wipes')).toBeVisible();
  await expect(card.getByRole('link', { name: 'Send as a text' })).toHaveAttribute(
    'href',
    /Out%20of%20wipes/,
  );
  expect(await card.content()).not.toContain('Alder');
  await expect.poll(() => readBrowserStorage(card)).toBe('');
});

for (const [durationHours, lifetimeHours] of [
  [4, 4],
  [null, 24],
]) {
  const description = durationHours ? 'past the link’s expiry' : '24 hours after last contact';

  test(`an open card without a signal clears itself ${description}`, async ({
    createLink,
    openCard,
  }) => {
    const page = await openCard((await createLink({ durationHours })).url);
    await waitForOfflineCopy(page);
    await page.context().setOffline(true);
    await page.clock.setFixedTime(Date.now() + (lifetimeHours - 1) * HOUR_MS);
    await page.reload();
    await expect(page.getByText(COPY_BANNER)).toBeVisible();

    await page.clock.setFixedTime(Date.now() + lifetimeHours * HOUR_MS + MINUTE_MS);

    await expect(getHeading(page)).toHaveText('This copy has expired');
    await expect.poll(() => readBrowserStorage(page)).toBe('');
  });
}

test('the service worker does not serve an expired copy', async ({ link, openDevice }) => {
  // The page's clock is behind the worker's, so the worker sees a copy that was stored 9 hours ago.
  const page = await openDevice();
  await page.clock.setFixedTime(Date.now() - 9 * HOUR_MS);
  await page.goto(link.url);
  await waitForOfflineCopy(page);
  await page.context().setOffline(true);

  await expect(page.reload()).rejects.toThrow('net::ERR_');
});
