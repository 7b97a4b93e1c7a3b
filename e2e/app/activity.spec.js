import { expect, getEntryList, logEntry, test as base, waitForScript } from '../support/card';
import {
  clickButton,
  confirmDialog,
  expectText,
  fillField,
  getVisibleText,
  openTab,
  readDownload,
} from '../support/interactions';
import { checkIn } from '../support/sharing';

const test = base.extend({
  link: async ({ createLink }, use) => use(await createLink()),
  card: async ({ link, openCard }, use) => use(await openCard(link.url)),
  /** The parent's app on the Activity tab, once the sitter has opened `card`. */
  app: async ({ parent, card, openApp }, use) => {
    await waitForScript(card);
    const page = await openApp(parent);
    await openTab(page, 'Activity');
    await expectText(page, /^Opened the card/);
    await use(page);
  },
});

test('acceptance check 7: a logged nap appears in Activity within 5 seconds', async ({
  app,
  card,
}) => {
  await logEntry(card, { type: 'Nap', who: 'Ava' });

  await expectText(app, 'Nap · Ava', { timeout: 5000 });
});

test('polling delivers an entry when the WebSocket is blocked', async ({ app, card }) => {
  await app.routeWebSocket('**/v1/events', (socket) => socket.close());
  await app.reload();
  await openTab(app, 'Activity');
  await expectText(app, 'Nothing logged yet');

  await logEntry(card, { type: 'Meal', who: 'Leo' });

  await expectText(app, 'Meal · Leo');
});

test('a pushed hint delivers an entry without any poll', async ({ parent, link, openApp }) => {
  const page = await openApp(parent);
  // An interval that never fires disables every poll, and leaves the timeouts that render.
  await page.addInitScript(() => (window.setInterval = () => 0));
  const socketOpening = page.waitForEvent('websocket');
  await page.reload();
  await socketOpening;
  await openTab(page, 'Activity');
  await expectText(page, 'Nothing logged yet');

  await parent.post(`/c/${link.token}/log`, { type: 'note', text: 'All asleep' });

  await expectText(page, 'All asleep');
});

test('the parent sees the check-in, until an allergy changes', async ({
  parent,
  guide,
  app,
  card,
}) => {
  await checkIn(card, 'Maya');
  await expectText(app, /^Here since/);
  await expectText(app, /^Read Leo’s allergies at/);

  const [leo] = guide.children;
  await parent.put(`/v1/children/${leo.id}`, { ...leo, allergies: 'Peanuts, sesame' });

  await expectText(app, 'Hasn’t confirmed Leo’s allergies yet');
});

test("the parent's note appears on the card", async ({ app, card }) => {
  await fillField(app, 'Send Maya a note', 'Yogurt is on the top shelf');
  await clickButton(app, 'Send note');

  await expect(getEntryList(card)).toContainText('Yogurt is on the top shelf');
});

test('an incident is mailed, and has a banner on every tab until the parent has seen it', async ({
  parent,
  server,
  app,
  card,
}) => {
  await logEntry(card, { type: 'Incident', who: 'Leo', text: 'Scraped a knee' });

  const banner = app.getByRole('alert').filter({ hasText: 'Scraped a knee' });
  for (const tabName of ['Home', 'Share', 'Activity', 'Sitters', 'Settings']) {
    await openTab(app, tabName);
    await expect(banner).toBeVisible();
  }
  await expect
    .poll(() => server.listMail())
    .toContainEqual(
      expect.objectContaining({ to: parent.email, subject: expect.stringMatching(/incident/i) }),
    );

  await clickButton(app, 'View');
  await confirmDialog(app, 'Mark as seen');

  await expect(banner).toBeHidden();
  await expect(getEntryList(card)).toContainText('Seen by Dana');
});

test("a dose that the parent logs flags the sitter's early dose", async ({ app, card }) => {
  await clickButton(app, 'Medicines');
  await clickButton(app.getByRole('group', { name: "Children's ibuprofen" }), 'Log a dose');
  await clickButton(app, 'Log dose');
  await expectText(app, /^Last dose .*, by you$/);
  await clickButton(app, 'Back');

  await card.reload();
  await logEntry(card, { type: 'Medicine', medicine: "Children's ibuprofen" });

  await expectText(app, 'Given early');
});

test('a dose that the parent takes back no longer counts', async ({ parent, guide, app }) => {
  const [leo] = guide.children;
  await parent.post('/v1/doses', { childId: leo.id, medicineId: leo.medicines[0].id });
  await clickButton(app, 'Medicines');
  await expectText(app, /^Next from/);

  await clickButton(app, 'Undo last dose');
  await confirmDialog(app, 'Take it back');

  await expect(getVisibleText(app, /^Next from/)).toBeHidden();
});

test('an ended session has a summary, correctable pay and a CSV export', async ({
  server,
  app,
  card,
}) => {
  await checkIn(card, 'Maya');
  await logEntry(card, { type: 'Meal', who: 'Leo' });
  await expectText(app, 'Meal · Leo');
  await server.advanceClock(3 * 3600);
  await clickButton(app, 'End session');
  await confirmDialog(app, 'End session');
  await clickButton(app, /^Maya .* 1 entry/);
  await expectText(app, '1 meal');

  await clickButton(app, 'Correct the hours');
  await fillField(app, 'Hours', '3');
  await fillField(app, 'Minutes', '15');
  await confirmDialog(app, 'Save');
  await expectText(app, '$58.50');

  await clickButton(app, 'Back');
  await openTab(app, 'Sitters');
  await clickButton(app, /^Maya/);
  await clickButton(app, /^Hours and pay/);
  await expectText(app, '$58.50 to pay');
  await app.getByRole('checkbox', { name: /^Paid/ }).click();
  await expectText(app, 'Nothing to pay');
  expect(await readDownload(app, 'Export CSV')).toContain('58.50');
});

test('naming the sitter of a session applies their rate', async ({
  parent,
  createLink,
  openApp,
}) => {
  const link = await createLink({ sitterId: null });
  await parent.get(`/c/${link.token}`);
  await parent.post(`/v1/sessions/${link.liveSessionId}/end`);
  const page = await openApp(parent);
  await openTab(page, 'Activity');
  await clickButton(page, /^Your sitter/);

  await clickButton(page, 'Name sitter');
  await page.getByRole('radio', { name: 'Maya' }).click();
  await confirmDialog(page, 'Save');

  await expectText(page, 'At $18.00 an hour');
});
