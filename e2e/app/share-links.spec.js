import { signUp } from '../support/account';
import { enterPin, expect, getHeading, logEntry, test } from '../support/card';
import {
  clickButton,
  confirmDialog,
  expectText,
  fillField,
  getVisibleText,
  openTab,
} from '../support/interactions';
import { lockLink, pickInstant, submitComposer } from '../support/sharing';

const INACTIVE_TEXT = 'This link is no longer active.';
const HOUR_SECONDS = 3600;

test('a new parent shares a card, and sees the nap that the sitter logs', async ({
  openApp,
  openCard,
}) => {
  const page = await openApp();
  await signUp(page, {
    email: `first-${crypto.randomUUID()}@example.com`,
    password: 'correct horse',
  });
  await clickButton(page, /^Subscribe/);
  await clickButton(page, /^Children, /);
  await clickButton(page, 'Add a child');
  await fillField(page, 'Name', 'Leo');
  await fillField(page, 'Allergies', 'Peanuts');
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Leo/ })).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Share with a sitter');
  const url = await submitComposer(page);
  await openTab(page, 'Activity');

  const card = await openCard(url);
  await expect(card.getByRole('main')).toContainText('Peanuts');
  await logEntry(card, { type: 'Nap' });

  await expectText(page, 'Nap · Leo', { timeout: 5000 });
});

test('acceptance check 4: a link for only the child shows the child and the emergency block, and no pet', async ({
  parent,
  guide,
  openApp,
  openCard,
}) => {
  const page = await openApp(parent);
  await clickButton(page, 'Share with a sitter');
  await page.getByRole('checkbox', { name: 'Biscuit' }).click();
  await page.getByRole('radio', { name: '4 hours', exact: true }).click();

  const card = await openCard(await submitComposer(page));

  await expect(card.getByRole('main')).toContainText(guide.children[0].allergies);
  await expect(card.getByRole('main')).toContainText(guide.household.address);
  expect(await card.content()).not.toContain('Biscuit');
});

test('acceptance check 6: after 4 hours the card is inactive and the session is a past session', async ({
  parent,
  guide,
  server,
  openApp,
  openCard,
}) => {
  const page = await openApp(parent);
  await clickButton(page, 'Share with a sitter');
  await page.getByRole('radio', { name: '4 hours', exact: true }).click();
  await page.getByRole('radio', { name: guide.sitters[0].name }).click();
  const card = await openCard(await submitComposer(page));
  await openTab(page, 'Activity');
  await expectText(page, 'Nothing logged yet');

  await server.advanceClock(4 * HOUR_SECONDS);

  await card.reload();
  await expect(getHeading(card)).toHaveText(INACTIVE_TEXT);
  await expectText(page, 'Past sessions');
  await expect(page.getByRole('button', { name: /^Maya .* 0 entries/ })).toBeVisible();
});

test('acceptance check 8: after "End session" a new sitter starts a new session on the same permanent link', async ({
  parent,
  guide,
  openApp,
  openCard,
}) => {
  const page = await openApp(parent);
  await clickButton(page, 'Share with a sitter');
  await page.getByRole('radio', { name: 'Permanent' }).click();
  const url = await submitComposer(page);
  await openCard(url);
  await clickButton(page, 'Back');
  await clickButton(page, 'End session');
  await confirmDialog(page, 'End session');
  await openTab(page, 'Activity');
  await expectText(page, 'Past sessions');
  await expect(getVisibleText(page, /^Opened the card/)).toBeHidden();

  const card = await openCard(url);

  await expect(card.getByRole('main')).toContainText(guide.children[0].allergies);
  await expectText(page, /^Opened the card/);
  const { items: sessions } = await parent.get('/v1/sessions');
  expect(sessions.map((session) => session.state)).toEqual(['live', 'ended']);
});

test('acceptance check 11: a revoked link is no longer active after a reload', async ({
  parent,
  createLink,
  openApp,
  openCard,
}) => {
  const card = await openCard((await createLink()).url);
  const page = await openApp(parent);
  await openTab(page, 'Share');

  await clickButton(page, 'Revoke');
  await confirmDialog(page, 'Revoke link');

  await card.reload();
  await expect(getHeading(card)).toHaveText(INACTIVE_TEXT);
});

test('the suggested PIN opens a card that has the door codes', async ({
  parent,
  guide,
  openApp,
  openCard,
}) => {
  const page = await openApp(parent);
  await clickButton(page, 'Share with a sitter');
  await page.getByRole('checkbox', { name: /^Home/ }).click();
  const card = await openCard(await submitComposer(page));
  const [pin] = (await getVisibleText(page, /^The PIN is \d/).textContent()).match(/\d+/);

  await enterPin(card, pin);

  await expect(card.getByRole('main')).toContainText(guide.household.wifiName);
});

test('the parent unlocks a link after five wrong PINs', async ({
  parent,
  createLink,
  openApp,
  openCard,
}) => {
  const link = await createLink({ pin: '4821' });
  await lockLink(parent, link);
  const page = await openApp(parent);
  await openTab(page, 'Share');

  await clickButton(page, 'Unlock');
  await expectText(page, /^Wrong PINs locked this link 1 time/);

  const card = await openCard(link.url);
  await enterPin(card, '4821');
  await expect(card.getByRole('main')).toContainText('Leo');
});

test('"Same as last time" repeats a share in three taps from Home', async ({
  parent,
  guide,
  createLink,
  openApp,
}) => {
  const choices = {
    childIds: [guide.children[1].id],
    petIds: [],
    sections: ['safety'],
    durationHours: 12,
  };
  const lastLink = await createLink(choices);
  await parent.post(`/v1/share-links/${lastLink.id}/revoke`);
  const page = await openApp(parent);

  await clickButton(page, 'Share with a sitter');
  await page.getByRole('checkbox', { name: /^Same as last time Maya/ }).click();
  await submitComposer(page);

  const [link] = (await parent.get('/v1/share-links')).items;
  expect(link).toMatchObject({ ...choices, status: 'active', sitterId: guide.sitters[0].id });
});

test('the preview shows the outing and starts no session', async ({ parent, guide, openApp }) => {
  const page = await openApp(parent);
  await clickButton(page, 'Share with a sitter');
  await clickButton(page, /^Back by/);
  await pickInstant(page, '22:30');

  await clickButton(page, 'Preview');

  const preview = page.getByTitle('Preview').contentFrame().getByRole('main');
  await expect(preview).toContainText(/Back by.*10:30\sPM/);
  await expect(preview).toContainText(guide.children[0].allergies);
  expect((await parent.get('/v1/sessions')).items).toEqual([]);
});

test('"Running late" keeps a link working past its first expiry', async ({
  parent,
  server,
  createLink,
  openApp,
  openCard,
}) => {
  const link = await createLink({ durationHours: 4 });
  const page = await openApp(parent);
  await openTab(page, 'Share');

  await clickButton(page, 'Running late');
  await confirmDialog(page, 'Update the card');

  await server.advanceClock(6 * HOUR_SECONDS);
  await expect((await openCard(link.url)).getByRole('main')).toContainText('Leo');
});

test('a baby who is added offline is offered to the permanent link, which then shows the baby', async ({
  parent,
  createLink,
  openApp,
  openCard,
}) => {
  const link = await createLink({ durationHours: null });
  const page = await openApp(parent);
  await clickButton(page, /^Children, /);
  await clickButton(page, 'Add a child');
  await page.context().setOffline(true);
  await fillField(page, 'Name', 'Mia');
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Mia/ })).toBeVisible();

  await page.context().setOffline(false);
  await confirmDialog(page, 'Add to link');

  await expect((await openCard(link.url)).getByRole('main')).toContainText('Mia');
});
