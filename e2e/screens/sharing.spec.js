import { logDemoEntries } from '../../dev/seed/seedDemoFamily';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/card';
import { clickButton, expectText, fillField, openTab } from '../support/interactions';
import { checkIn, lockLink, pickInstant, submitComposer } from '../support/sharing';

const LONG_TEXT = 'Woke up twice, asked for water and the blue rabbit, then settled. '.repeat(4);

/** Captures the dialog that the button `label` opens, and closes it again. */
async function captureDialog(page, label, name, closeLabel = 'Cancel') {
  await clickButton(page, label);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await clickButton(page.getByRole('dialog'), closeLabel);
}

test('an empty account', async ({ parent, openApp }) => {
  const page = await openApp(parent);
  await openTab(page, 'Activity');
  await expectText(page, 'No sessions yet.');
  await captureScreen(page, 'sharing-activity-empty');

  await openTab(page, 'Share');
  await expectText(page, 'No active links');
  await captureScreen(page, 'sharing-links-empty');

  await clickButton(page, 'New link');
  await page.context().setOffline(true);
  await expectText(page, 'Connect to share');
  await captureScreen(page, 'sharing-composer-offline');
});

test('the composer and Link ready', async ({ parent, guide, openApp }) => {
  const page = await openApp(parent);
  await clickButton(page, 'Share with a sitter');
  await page.getByRole('checkbox', { name: 'Biscuit' }).click();
  await page.getByRole('radio', { name: guide.sitters[0].name }).click();
  await page.getByRole('checkbox', { name: /^Home/ }).click();
  await page.getByRole('checkbox', { name: 'Leo' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sharing-composer');

  await clickButton(page, 'Preview');
  await expect(page.getByTitle('Preview').contentFrame().getByRole('main')).toBeVisible();
  await captureScreen(page, 'sharing-preview');

  await clickButton(page, 'Back');
  await submitComposer(page);
  await captureScreen(page, 'sharing-link-ready');
});

test('the composer with invalid input', async ({ parent, createLink, openApp }) => {
  await createLink({ petIds: [] });
  const page = await openApp(parent);
  await clickButton(page, 'Share with a sitter');
  await page.getByRole('checkbox', { name: /^Same as last time/ }).click();
  await captureScreen(page, 'sharing-composer-repeat');

  await clickButton(page, /^Back by/);
  await pickInstant(page, '22:30');
  await clickButton(page, /^Day you’re back/);
  await pickInstant(page, '2099-01-05');
  await page.getByRole('switch', { name: 'Staying somewhere else' }).click();
  await fillField(page, 'Phone there', '555-01');
  await clickButton(page, 'Create link');
  await expectText(page, /^Add the address/);
  await captureScreen(page, 'sharing-composer-invalid');
});

test('links and their dialogs', async ({ parent, createLink, openApp }) => {
  const revokedLink = await createLink({ sitterId: null });
  await parent.post(`/v1/share-links/${revokedLink.id}/revoke`);
  const link = await createLink({ pin: '4821' });
  await lockLink(parent, link);
  const page = await openApp(parent);
  await openTab(page, 'Share');
  await expectText(page, /^Locked until/);
  await captureScreen(page, 'sharing-links');

  await captureDialog(page, 'Running late', 'sharing-running-late');
  await captureDialog(page, 'Change PIN', 'sharing-change-pin');
  await captureDialog(page, 'Revoke', 'sharing-revoke');
});

test('editing a link, and a new child', async ({ parent, createLink, openApp }) => {
  await createLink({ pin: '4821' });
  const page = await openApp(parent);
  await openTab(page, 'Share');
  await clickButton(page, 'Edit link');
  await expectText(page, 'Save changes');
  await captureScreen(page, 'sharing-composer-edit');

  await parent.post('/v1/children', { name: 'Mia' });
  await expectText(page, 'Add Mia to your links?');
  await captureScreen(page, 'sharing-new-child');
});

test('active links without a subscription', async ({ parent, createLink, openApp }) => {
  await createLink({ durationHours: null });
  await parent.setSubscription('expired');
  const page = await openApp(parent);
  await clickButton(page, /links/i);
  await expectText(page, 'Maya’s link');
  await captureScreen(page, 'sharing-links-lapsed');
});

test('a live session', async ({ parent, guide, createLink, openApp, openCard }) => {
  const pastLink = await createLink({ sitterId: guide.sitters[1].id });
  await parent.post(`/v1/share-links/${pastLink.id}/revoke`);
  const link = await createLink({ petIds: [] });
  await checkIn(await openCard(link.url), 'Maya');
  await parent.post(`/v1/sessions/${link.liveSessionId}/entries`, {
    text: 'Yogurt is on the top shelf',
  });
  await logDemoEntries(parent, guide, link);
  const page = await openApp(parent);
  await expectText(page, 'Maya is with Leo and Ava');
  await captureScreen(page, 'sharing-home-live');

  await openTab(page, 'Activity');
  await expectText(page, 'Nap · Ava');
  await captureScreen(page, 'sharing-activity');

  await page.context().setOffline(true);
  await fillField(page, 'Send Maya a note', 'Back in ten minutes');
  await clickButton(page, 'Send note');
  await expectText(page, /^Not sent/);
  await captureScreen(page, 'sharing-activity-offline');
});

test('an incident, an early dose and long entries', async ({
  parent,
  guide,
  createLink,
  openApp,
}) => {
  const link = await createLink({ sitterId: null });
  const [leo] = guide.children;
  const logEntry = (entry) => parent.post(`/c/${link.token}/log`, { childIds: [leo.id], ...entry });
  await logDemoEntries(parent, guide, link);
  const note = await parent.post(`/v1/sessions/${link.liveSessionId}/entries`, {
    text: 'Bath first',
  });
  await parent.post(`/v1/entries/${note.id}/retract`);
  await logEntry({ type: 'medication', medicineId: leo.medicines[0].id });
  await logEntry({ type: 'incident', text: LONG_TEXT });
  const page = await openApp(parent);
  await openTab(page, 'Activity');
  await expectText(page, 'Given early');
  await captureScreen(page, 'sharing-activity-incident');

  await captureDialog(page, 'View', 'sharing-incident', 'Close');
  await captureDialog(page, 'Name sitter', 'sharing-name-sitter');
});

test('Activity while loading and after a failure', async ({ parent, openApp }) => {
  const page = await openApp(parent);
  const heldRoutes = [];
  await page.route('**/v1/sessions?*', (route) => heldRoutes.push(route));
  await openTab(page, 'Activity');
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen(page, 'sharing-activity-loading');

  await page.route('**/v1/sessions?*', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
  await captureScreen(page, 'sharing-activity-failed');
});

test('a note that is unsent when its session ends', async ({ parent, createLink, openApp }) => {
  const link = await createLink();
  const page = await openApp(parent);
  await openTab(page, 'Activity');
  await fillField(page, 'Send Maya a note', 'Back in ten minutes');
  await parent.post(`/v1/sessions/${link.liveSessionId}/end`);
  await expectText(page, 'Your note wasn’t sent');
  await captureScreen(page, 'sharing-activity-unsent-note');
});

test('Activity when its poll fails', async ({ parent, guide, createLink, openApp }) => {
  await logDemoEntries(parent, guide, await createLink());
  const page = await openApp(parent);
  await openTab(page, 'Activity');
  await expectText(page, 'Nap · Ava');
  await page.route('**/entries?*', (route) => route.abort());
  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
  await captureScreen(page, 'sharing-activity-stale');
});

test('history and pay', async ({ parent, guide, server, createLink, openApp }) => {
  const link = await createLink();
  await logDemoEntries(parent, guide, link);
  await server.advanceClock(195 * 60);
  await parent.post(`/v1/share-links/${link.id}/revoke`);
  const page = await openApp(parent);
  await openTab(page, 'Activity');
  await clickButton(page, /^Maya/);
  await expectText(page, 'Summary');
  await captureScreen(page, 'sharing-session');
  await captureDialog(page, 'Correct the hours', 'sharing-correct-hours');

  await clickButton(page, 'Back');
  await openTab(page, 'Sitters');
  await clickButton(page, /^Maya/);
  await clickButton(page, /^Hours and pay/);
  await expectText(page, /to pay$/);
  await captureScreen(page, 'sharing-timesheet');
});

test('doses and paper', async ({ parent, guide, openApp }) => {
  const [leo] = guide.children;
  await parent.post('/v1/doses', { childId: leo.id, medicineId: leo.medicines[0].id });
  const page = await openApp(parent);
  await openTab(page, 'Share');
  await clickButton(page, /^Print a copy/);
  await expectText(page, 'Paper size');
  await captureScreen(page, 'sharing-print');

  await clickButton(page, 'Back');
  await openTab(page, 'Activity');
  await clickButton(page, 'Medicines');
  await expectText(page, /^Next from/);
  await captureScreen(page, 'sharing-medicines');

  await clickButton(page.getByRole('group', { name: "Children's ibuprofen" }), 'Log a dose');
  await expectText(page, 'Log it anyway');
  await captureScreen(page, 'sharing-dose-early');
});
