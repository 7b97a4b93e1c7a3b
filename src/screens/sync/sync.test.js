import { act, screen, waitFor } from '@testing-library/react-native';

import { respondWith } from '../../../dev/testing/createTestApi';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

/** Saves a new address while the device is offline, and returns a function that reconnects. */
async function editAddressOffline() {
  const app = await renderApp();
  await pressControl(/^Home, /);
  await screen.findByLabelText('Address');
  act(() => app.services.network.setIsOnline(false));
  await fillField('Address', '418 Alder Street');
  await pressControl('Save');
  await screen.findByText('Pending');
  return { ...app, reconnect: () => act(() => app.services.network.setIsOnline(true)) };
}

async function createAddressConflict() {
  const { parent, reconnect } = await editAddressOffline();
  const household = await parent.get('/v1/household');
  await parent.put('/v1/household', { ...household, address: '9 Birch Lane' });
  reconnect();
  await screen.findByText('Home: Address');
  return parent;
}

async function createRefusedEdit() {
  const { api, reconnect } = await editAddressOffline();
  const fields = { address: 'That address is too long.' };
  const refusal = { code: 'invalid_request', message: 'Check the form.', fields };
  api.handlers.updateHousehold = respondWith(refusal, 400);
  reconnect();
  await pressControl('Review');
}

test('the Offline banner follows the connection', async () => {
  const { reconnect } = await editAddressOffline();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

  reconnect();

  await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
});

test('a conflict shows both values', async () => {
  await createAddressConflict();

  expect(screen.getByText('418 Alder Street')).toBeOnTheScreen();
  expect(screen.getByText('9 Birch Lane')).toBeOnTheScreen();
});

test.each([
  ['Keep mine', '418 Alder Street'],
  ['Keep theirs', '9 Birch Lane'],
])('%p leaves %p on the server', async (choice, expectedAddress) => {
  const parent = await createAddressConflict();

  await pressControl(choice);

  await screen.findByRole('tab', { name: 'Home' });
  await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  expect((await parent.get('/v1/household')).address).toBe(expectedAddress);
});

test('a postponed conflict stays reachable from a banner', async () => {
  await createAddressConflict();

  await pressControl('Decide later');
  await pressControl('Choose');

  expect(await screen.findByRole('button', { name: 'Keep mine' })).toBeOnTheScreen();
});

test('a refused edit is listed with its value and its reason', async () => {
  await createRefusedEdit();

  expect(await screen.findByText('Address: 418 Alder Street')).toBeOnTheScreen();
  expect(screen.getByText('That address is too long.')).toBeOnTheScreen();
});

test('Fix opens the editor with the refused value', async () => {
  await createRefusedEdit();

  await pressControl('Fix Home');

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('418 Alder Street');
});

test('Discard removes a refused edit after asking', async () => {
  await createRefusedEdit();

  await pressControl('Discard the edit to Home');
  await pressControl('Discard edit');

  expect(await screen.findByText('Nothing left to fix')).toBeOnTheScreen();
});

test('signing out warns about an unsent edit and shows it', async () => {
  await editAddressOffline();

  await pressControl('Settings', 'tab');
  await pressControl('Sign out');

  expect(await screen.findByText('Lose 1 unsent edit?')).toBeOnTheScreen();
  expect(screen.getByText('Address: 418 Alder Street')).toBeOnTheScreen();
});
