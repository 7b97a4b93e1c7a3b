import { createDemoLink, seedDemoGuide } from '../../dev/seed/seedDemoFamily';
import { openSetting, requestResetCode, waitForMailedCode } from '../support/account';
import { expect, test } from '../support/fixtures';
import { clickButton, fillField } from '../support/interactions';

const NEW_PASSWORD = 'a brand new password';

async function getSignInStatus(server, credentials) {
  return (await server.api.request('POST', '/auth/login', credentials)).status;
}

test('a mailed code resets the password and signs in', async ({ openApp, parent, server }) => {
  const page = await openApp();

  await requestResetCode(page, parent.email);
  await fillField(page, 'Code', await waitForMailedCode(server, parent.email));
  await fillField(page, 'New password', NEW_PASSWORD);
  await clickButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(await getSignInStatus(server, { email: parent.email, password: NEW_PASSWORD })).toBe(200);
});

test('an expired reset code is refused, and the form stays', async ({
  openApp,
  parent,
  server,
}) => {
  const page = await openApp();
  await requestResetCode(page, parent.email);
  await fillField(page, 'Code', await waitForMailedCode(server, parent.email));
  await fillField(page, 'New password', NEW_PASSWORD);

  await server.advanceClock(16 * 60);
  await clickButton(page, 'Save and sign in');

  await expect(page.getByRole('alert')).toContainText(/code/);
  await expect(page.getByLabel('New password', { exact: true })).toHaveValue(NEW_PASSWORD);
});

test('a mailed code changes the e-mail address', async ({ openApp, parent, server }) => {
  const newEmail = `new-${parent.email}`;
  const page = await openApp(parent);

  await openSetting(page, 'Change e-mail');
  await fillField(page, 'New e-mail', newEmail);
  await fillField(page, 'Password', parent.password);
  await clickButton(page, 'Send code');
  await fillField(page, 'Code', await waitForMailedCode(server, newEmail));
  await clickButton(page, 'Confirm e-mail');

  await expect(page.getByRole('button', { name: 'Change e-mail' })).toContainText(newEmail);
});

test('changing the password signs out the other device', async ({ openApp, parent }) => {
  const otherPage = await openApp(parent);
  const page = await openApp(parent);

  await openSetting(page, 'Change password');
  await fillField(page, 'Current password', parent.password);
  await fillField(page, 'New password', NEW_PASSWORD);
  await clickButton(page, 'Save password');
  await expect(page.getByText('Your password is changed.')).toBeVisible();
  await otherPage.reload();

  await expect(otherPage.getByText('Please sign in again')).toBeVisible();
});

test('deleting the account ends its sign-in and its links', async ({
  openApp,
  openCard,
  parent,
  server,
}) => {
  const link = await createDemoLink(parent, await seedDemoGuide(parent));
  const page = await openApp(parent);

  await openSetting(page, 'Delete account');
  await expect(page.getByText('Billing is cancelled separately')).toBeVisible();
  await fillField(page, 'Password', parent.password);
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete forever');

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  const { email, password } = parent;
  expect(await getSignInStatus(server, { email, password })).toBe(401);
  const card = await openCard(link.url);
  await expect(card.getByText('This link is no longer active.')).toBeVisible();
});
