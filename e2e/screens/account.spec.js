import { createParent } from '../../dev/seed/createParent';
import { createDemoLink, seedDemoGuide } from '../../dev/seed/seedDemoFamily';
import {
  editAllergiesOffline,
  openSetting,
  requestResetCode,
  submitCredentials,
} from '../support/account';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { clickButton, fillField, openTab } from '../support/interactions';

test('welcome and sign-up', async ({ openApp }) => {
  const page = await openApp();
  await captureWithText(page, 'Get started', 'account-welcome');

  await clickButton(page, 'Get started');
  await submitCredentials(page, { email: 'dana@', password: 'short' }, 'Create account');
  await captureWithText(page, 'A password has at least', 'account-sign-up-invalid');
});

test('refused sign-in', async ({ openApp, parent }) => {
  const page = await openApp();
  await clickButton(page, 'I have an account');
  await submitCredentials(page, { email: parent.email, password: 'wrong password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'account-sign-in-refused');

  await clickButton(page, 'Forgot your password?');
  await captureWithText(page, 'Send code', 'account-forgot-password');
});

test('password reset', async ({ openApp, parent }) => {
  const page = await openApp();
  await requestResetCode(page, parent.email);
  await fillField(page, 'Code', '4821');
  await captureWithText(page, 'Save and sign in', 'account-reset-password');
});

test('Paywall', async ({ openApp, server }) => {
  const page = await openApp(await createParent(server.api, { subscriptionStatus: 'none' }));
  await captureWithText(page, /^Subscribe for/, 'account-paywall');

  await page.evaluate(() => (window.backsoonBillingOutcome = 'failure'));
  await clickButton(page, /^Subscribe for/);
  await clickButton(page, 'Restore');
  await captureWithText(page, /no active subscription/, 'account-paywall-failed');
});

test('lapsed Paywall and sign-out warning', async ({ openApp, parent }) => {
  const link = await createDemoLink(parent, await seedDemoGuide(parent));
  const page = await openApp(parent);
  await editAllergiesOffline(page, 'Leo', 'Peanuts, tree nuts, sesame');
  await parent.setSubscription('expired');
  await parent.post(`/c/${link.token}/log`, { type: 'incident', text: 'Bumped a knee' });
  await page.context().setOffline(false);
  await expect(page.getByText('1 edit not sent')).toBeVisible();
  await captureWithText(page, /Bumped a knee/, 'account-paywall-lapsed');

  await clickButton(page, 'Sign out');
  await captureWithText(page, 'Lose 1 unsent edit?', 'account-sign-out-unsent');
});

test('Settings, online and offline', async ({ openApp, parent }) => {
  await seedDemoGuide(parent);
  const page = await openApp(parent);
  await openTab(page, 'Settings');
  await captureWithText(page, 'Subscription', 'account-settings');

  await page.context().setOffline(true);
  await clickButton(page, /^Export my data/);
  await captureWithText(page, 'Retry', 'account-settings-offline');
});

for (const [settingName, expectedText, name] of [
  ['Change password', 'Save password', 'change-password'],
  ['About', 'Send one link', 'about'],
  ['Privacy', 'What we keep', 'privacy'],
  ['Terms', 'Not medical advice', 'terms'],
]) {
  test(settingName, async ({ openApp, parent }) => {
    const page = await openApp(parent);
    await openSetting(page, settingName);
    await captureWithText(page, expectedText, `account-${name}`);
  });
}

test('Change e-mail', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await openSetting(page, 'Change e-mail');
  await fillField(page, 'New e-mail', 'dana.rivera-whitfield.family@a-long-domain.example.com');
  await fillField(page, 'Password', parent.password);
  await captureScreen(page, 'account-change-email');

  await clickButton(page, 'Send code');
  await captureWithText(page, 'Confirm e-mail', 'account-confirm-email');
});

test('Delete account', async ({ openApp, parent }) => {
  const page = await openApp(parent);
  await openSetting(page, 'Delete account');
  await fillField(page, 'Password', parent.password);
  await captureScreen(page, 'account-delete');

  await clickButton(page, 'Delete my account');
  await captureWithText(page, 'Delete forever', 'account-delete-confirm');
});

test('conflict', async ({ openApp, parent }) => {
  const [leo] = (await seedDemoGuide(parent)).children;
  const page = await openApp(parent);
  await editAllergiesOffline(page, 'Leo', 'Peanuts, sesame');
  await parent.put(`/v1/children/${leo.id}`, { ...leo, allergies: 'Peanuts, eggs' });
  await page.context().setOffline(false);
  await captureWithText(page, 'Keep mine', 'account-conflict');

  await clickButton(page, 'Decide later');
  await captureWithText(page, 'waiting for your choice', 'account-conflict-postponed');
});

test('refused edit', async ({ openApp, parent }) => {
  const [leo] = (await seedDemoGuide(parent)).children;
  const page = await openApp(parent);
  await editAllergiesOffline(page, 'Leo', 'Peanuts, sesame');
  await parent.delete(`/v1/children/${leo.id}`);
  await page.context().setOffline(false);
  await clickButton(page, 'Review');
  await captureWithText(page, 'deleted on another phone', 'account-refused-edits');
});
