import { screen } from '@testing-library/react-native';

import { respondWith } from '../../../dev/testing/createTestApi';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function openSignIn(options) {
  const app = await renderApp({ isSignedIn: false, ...options });
  await pressControl('I have an account');
  return app;
}

async function submitCredentials({ email, password }, submitLabel = 'Sign in') {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl(submitLabel);
}

test('signing in with a subscription opens Home', async () => {
  const { parent } = await openSignIn();

  await submitCredentials(parent);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a wrong password shows the refusal and keeps the address', async () => {
  const { parent } = await openSignIn();

  await submitCredentials({ email: parent.email, password: 'wrong password' });

  expect(await screen.findByText(/don't match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(parent.email);
});

test('an unreachable server shows a toast whose Retry signs in', async () => {
  const { api, parent } = await openSignIn();
  api.isReachable = false;
  await submitCredentials(parent);
  await screen.findByRole('button', { name: 'Retry' });

  api.isReachable = true;
  await pressControl('Retry');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a short password is refused before any request', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.handlers.signUp = jest.fn();
  await pressControl('Get started');

  await submitCredentials({ email: 'dana@example.com', password: 'short' }, 'Create account');

  expect(await screen.findByText('A password has at least 8 characters.')).toBeOnTheScreen();
  expect(api.handlers.signUp).not.toHaveBeenCalled();
});

test('a taken address is refused beside its field', async () => {
  const { parent } = await renderApp({ isSignedIn: false });
  await pressControl('Get started');

  await submitCredentials(parent, 'Create account');

  await screen.findByText(/already has an account/);
  expect(screen.getByLabelText('E-mail')).toHaveProp('aria-invalid', true);
});

test('the reset form starts with the address typed at sign-in', async () => {
  await openSignIn();
  await fillField('E-mail', 'dana@example.com');

  await pressControl('Forgot your password?');
  await pressControl('Send code');

  expect(await screen.findByText(/If dana@example.com has an account/)).toBeOnTheScreen();
});

test('an expired sign-in opens the sign-in form and says why', async () => {
  const refusal = { code: 'unauthenticated', message: 'Sign in again.', fields: {} };

  await renderApp({ handlers: { getGuide: respondWith(refusal, 401) } });

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
});
