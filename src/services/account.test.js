import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { respondWith, respondWithError } from '../../dev/testing/createTestApi';
import { fillInputs, openSection } from '../../dev/testing/guideActions';
import { pressControl } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';

const CODES = { cached: 'CACHED-7351', queued: 'QUEUED-1942', draft: 'DRAFT-2580' };

const findHomeTile = () => screen.findByRole('button', { name: /^Home, \d+%/ });
const listDocumentNames = ({ storage }) =>
  [...storage.entries.keys()].map((key) => key.split('/').at(-1)).sort();

async function startApp(options) {
  const app = await renderApp({
    seed: async (parent) => {
      await parent.put('/v1/profile', { name: 'Ana' });
      await parent.put('/v1/household', { alarmCode: CODES.cached });
    },
    ...options,
  });
  await findHomeTile();
  return app;
}

async function setConnected({ api, services }, isConnected) {
  api.isReachable = isConnected;
  await act(async () => services.network.setIsOnline(isConnected));
}

async function saveGateCode() {
  await openSection('Home');
  await fillInputs({ 'Gate code': CODES.queued });
  await pressControl('Save');
  await waitFor(() => expect(screen.queryAllByLabelText('Gate code').length).toBe(0));
}

function waitForGateCode(parent) {
  return waitFor(async () => {
    expect((await parent.get('/v1/household')).gateCode).toBe(CODES.queued);
  });
}

/** Leaves a code in the cached guide, one in the outbox and one in a draft. */
async function startWithLocalData() {
  const app = await startApp();
  app.api.handlers.updateHousehold = respondWithError(400, 'invalid_request');
  await saveGateCode();
  await openSection('Home');
  await fillInputs({ 'Garage code': CODES.draft });
  await pressControl('Back');
  await app.services.openPhotoFiles().add('queued.jpg', 'file:///picked.jpg');
  await waitFor(() =>
    expect(listDocumentNames(app.services)).toEqual(['drafts', 'guide', 'outbox', 'queries']),
  );
  return app;
}

async function openSetting(name) {
  await pressControl('Settings', 'tab');
  await pressControl(name);
}

async function expectWipedPhone(services) {
  await screen.findByRole('button', { name: 'Get started' });
  expect(services.storage.entries.size).toBe(0);
  expect(services.secretStore.entries.size).toBe(0);
  expect(services.openPhotoFiles().uris.size).toBe(0);
  expect(services.removeTemporaryFiles).toHaveBeenCalled();
  expect(services.reminders.replaceAll).toHaveBeenLastCalledWith([]);
}

describe('local data', () => {
  test('holds no code in plain text or in base64', async () => {
    const { services } = await startWithLocalData();

    const storedValues = [...services.storage.entries.values()];
    const storedText = [...storedValues, ...storedValues.map(atob)].join();
    expect(storedText).not.toMatch(new RegExp(Object.values(CODES).join('|')));
  });

  test('is wiped by a sign-out without a connection', async () => {
    const app = await startWithLocalData();
    await setConnected(app, false);
    await openSetting(/^Sign out/);
    await pressControl('Discard and sign out');

    await expectWipedPhone(app.services);
  });

  test('is wiped by deleting the account', async () => {
    const { services, parent } = await startWithLocalData();
    await openSetting(/^Delete account/);
    await fillInputs({ Password: parent.password });
    await pressControl('Delete my account');
    await pressControl('Delete forever');

    await expectWipedPhone(services);
  });

  test('shows the guide after a start without a connection', async () => {
    const app = await startApp();
    await setConnected(app, false);
    app.restartApp();
    await openSection('Home');

    expect(await screen.findByLabelText('Alarm code')).toHaveDisplayValue(CODES.cached);
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });

  test('that cannot be read leads to the error screen, and not to a sign-out', async () => {
    const { services, restartApp } = await startApp();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    restartApp();
    await pressControl('Back to Backsoon');

    expect(await findHomeTile()).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

describe('an unsent edit', () => {
  test('is sent on reconnecting after a restart', async () => {
    const app = await startApp();
    await setConnected(app, false);
    await saveGateCode();
    app.restartApp();
    await findHomeTile();
    await setConnected(app, true);

    await waitForGateCode(app.parent);
  });

  test('shows a toast with Retry after a server error', async () => {
    const { api, parent } = await startApp();
    api.handlers.updateHousehold = respondWithError(503, 'unavailable');
    await saveGateCode();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    delete api.handlers.updateHousehold;
    fireEvent.press(retryButton);

    await waitForGateCode(parent);
  });

  test('survives an expired sign-in, and is sent after the next one', async () => {
    const { api, parent } = await startApp();
    api.handlers.updateHousehold = respondWithError(401, 'unauthenticated');
    await saveGateCode();
    await screen.findByText('Please sign in again');
    delete api.handlers.updateHousehold;
    await fillInputs({ 'E-mail': parent.email, Password: parent.password });
    await pressControl('Sign in');

    await waitForGateCode(parent);
  });

  test('waits behind the Paywall, and is sent once the subscription is restored', async () => {
    const { parent } = await startApp();
    await parent.setSubscription('expired');
    await saveGateCode();
    const restoreButton = await screen.findByRole('button', { name: /^Restore/ });
    await parent.setSubscription('active');
    fireEvent.press(restoreButton);

    await waitForGateCode(parent);
  });
});

test('a wrong password does not sign the parent out', async () => {
  const { api, services } = await startApp();
  api.handlers.deleteAccount = respondWithError(401, 'invalid_credentials');
  await openSetting(/^Delete account/);
  await fillInputs({ Password: 'not the password' });
  await pressControl('Delete my account');
  await pressControl('Delete forever');

  expect(await screen.findByText('invalid_credentials')).toBeOnTheScreen();
  expect(await services.secretStore.getItem('authentication')).not.toBeNull();
});

test('the crash reporter gets the user id and the route, and no value of the request', async () => {
  const { api, parent, services } = await startApp();
  const body = { code: 'invalid_request', message: CODES.queued, fields: { a: CODES.queued } };
  api.handlers.updateHousehold = respondWith(body, 400);
  await saveGateCode();
  const { recordError, setUserId } = services.crashReporter;
  await waitFor(() => expect(recordError).toHaveBeenCalled());

  expect(setUserId.mock.calls).toEqual([[parent.user.id]]);
  expect(recordError.mock.calls.map(([error]) => [error.message, { ...error }])).toEqual([
    ['PUT /v1/household failed with status 400 (invalid_request)', {}],
  ]);
});

describe('the region of the device', () => {
  test('is sent once a new account has subscribed', async () => {
    const { parent } = await renderApp({ subscriptionStatus: 'none' });
    const restoreButton = await screen.findByRole('button', { name: /^Restore/ });
    await parent.setSubscription('active');
    fireEvent.press(restoreButton);

    await waitFor(async () =>
      expect(await parent.get('/v1/profile')).toMatchObject({ timeZone: 'America/New_York' }),
    );
  });

  test('does not replace that of an edited profile', async () => {
    const { parent } = await startApp();
    await saveGateCode();
    await waitForGateCode(parent);

    expect(await parent.get('/v1/profile')).toMatchObject({ version: 2 });
  });
});
