import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { respondWith } from '../../../dev/testing/createTestApi';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function openSettings(options) {
  const app = await renderApp(options);
  await pressControl('Settings', 'tab');
  return app;
}

test.each([
  ['active', 'Active'],
  ['trialing', 'Free trial'],
])('the subscription status %p reads %p', async (subscriptionStatus, expectedLabel) => {
  await openSettings({ subscriptionStatus });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('changing the password sends both passwords and confirms', async () => {
  const changePassword = respondWith(undefined, 204);
  const { parent } = await openSettings({ handlers: { changePassword } });

  await pressControl('Change password');
  await fillField('Current password', parent.password);
  await fillField('New password', 'a new password');
  await pressControl('Save password');

  expect(await screen.findByText('Your password is changed.')).toBeOnTheScreen();
  expect(changePassword.mock.lastCall[0].body).toEqual({
    currentPassword: parent.password,
    newPassword: 'a new password',
  });
});

test('exporting hands a JSON file to the share sheet', async () => {
  const { services } = await openSettings();

  await pressControl(/^Export my data/);

  await waitFor(() =>
    expect(services.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: 'application/json' }),
    ),
  );
});

test('signing out asks first, then shows the welcome screen', async () => {
  await openSettings();

  await pressControl('Sign out');
  const dialog = within(await screen.findByLabelText('Sign out?'));
  await userEvent.press(dialog.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('deleting with a wrong password keeps the account signed in', async () => {
  await openSettings();

  await pressControl('Delete account');
  await fillField('Password', 'wrong password');
  await pressControl('Delete my account');
  await pressControl('Delete forever');

  expect(await screen.findByText(/don't match/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeOnTheScreen();
});
