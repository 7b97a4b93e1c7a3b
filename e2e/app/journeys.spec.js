// Four people's whole uses of the product. Each test holds every step that its person needs.
import {
  expect,
  getEntryList,
  getUnsentList,
  logEntry,
  test,
  waitForOfflineCopy,
  waitForScript,
} from '../support/card';
import {
  clickButton,
  confirmDialog,
  expectText,
  fillInputs,
  getInput,
  openTab,
} from '../support/interactions';
import { setLargeText } from '../support/largeText';
import { checkIn, submitComposer } from '../support/sharing';

const HOUR_SECONDS = 3600;

test('a parent of twins goes from an empty guide to a card with the allergy', async ({
  parent,
  openApp,
  openCard,
}) => {
  const app = await openApp(parent);
  await clickButton(app, 'Get started');
  await fillInputs(app, { 'Your name': 'Dana', 'Your phone': '202 555 0142' });
  await clickButton(app, 'Continue');
  await fillInputs(app, { Address: '418 Alder Street' });
  await clickButton(app, 'Continue');
  await fillInputs(app, { Name: 'Mia', Allergies: 'Egg', 'Where is the EpiPen?': 'Diaper bag' });
  await clickButton(app, 'Add another child');
  await expect(getInput(app, 'Name')).toBeEmpty();
  await fillInputs(app, { Name: 'Zoe', Allergies: 'none' });
  await clickButton(app, 'Continue to sharing');
  await expect(app.getByRole('checkbox', { name: /^Zoe/ })).toBeChecked();

  const card = await openCard(await submitComposer(app));

  await expect(card.locator('.emergency-block')).toContainText(
    /418 Alder Street.*Mia’s allergies: Egg.*Diaper bag.*Zoe: No known allergies.*202 555 0142/s,
  );
});

test('a sitter in a dark room reads and logs through a lost signal', async ({
  createLink,
  openCard,
}) => {
  const card = await openCard((await createLink()).url, { colorScheme: 'dark' });
  await waitForOfflineCopy(card);

  await card.context().setOffline(true);
  await card.reload();
  await expect(card.getByText('Bottle, one song, white noise on.')).toBeVisible();
  await waitForScript(card);
  await logEntry(card, { type: 'Nap', who: 'Ava' });
  await expect(getUnsentList(card)).toContainText('Nap · Ava');
  await card.context().setOffline(false);

  await expect(getEntryList(card)).toContainText('Nap · Ava');
});

test('a grandparent with large text prints the card with one tap', async ({
  createLink,
  openCard,
}) => {
  const card = await openCard((await createLink()).url, { viewport: { width: 320, height: 568 } });
  await setLargeText(card, true);
  await card.evaluate(() => addEventListener('beforeprint', () => (window.hasPrinted = true)));

  await clickButton(card, 'Print this card');

  await expect.poll(() => card.evaluate(() => window.hasPrinted)).toBe(true);
});

test("a weekly nanny's second day on a permanent link is a session with its own pay", async ({
  server,
  parent,
  createLink,
  openApp,
  openCard,
}) => {
  const link = await createLink({ durationHours: null, expectedReturn: null });
  const card = await openCard(link.url);
  await server.advanceClock(7 * 24 * HOUR_SECONDS);
  await card.goto(link.url);
  await waitForScript(card);
  await checkIn(card, 'maya');
  await server.advanceClock(4 * HOUR_SECONDS);

  const app = await openApp(parent);
  await openTab(app, 'Activity');
  await clickButton(app, 'Name sitter');
  await confirmDialog(app, 'Save');
  await clickButton(app, 'End session');
  await confirmDialog(app, 'End session');
  await openTab(app, 'Sitters');
  await clickButton(app, /^Maya/);
  await clickButton(app, /^Hours and pay/);

  await expectText(app, '$72.00 to pay');
});
