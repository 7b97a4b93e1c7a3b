import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { seedDemoGuide } from '../../../dev/seed/seedDemoFamily';
import { respondWith } from '../../../dev/testing/createTestApi';
import { fillInputs, openSection } from '../../../dev/testing/guideActions';
import { pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

const findTile = (name) => screen.findByRole('button', { name });

test('an empty guide shows six rings at 0% and the prompt', async () => {
  await renderApp();

  expect(await screen.findAllByText('0%')).toHaveLength(6);
  expect(screen.getByText('Start with your home')).toBeOnTheScreen();
});

test('a started guide shows each section’s percent and hint, and no prompt', async () => {
  await renderApp({ seed: seedDemoGuide });

  expect(await findTile('Home, 100%, All set')).toBeOnTheScreen();
  expect(await findTile('Contacts, 57%, Add urgent care')).toBeOnTheScreen();
  expect(await findTile('Activities, 100%, 3 approved')).toBeOnTheScreen();
  expect(screen.queryByText('Start with your home')).toBeNull();
});

test('a tile is pending until its edit reaches the server', async () => {
  const { services } = await renderApp();
  await openSection('Home');
  act(() => services.network.setIsOnline(false));
  await fillInputs({ Address: '418 Alder Street' });
  await pressControl('Save');
  expect(await findTile('Home, 11%, Add cross streets, Pending')).toBeOnTheScreen();

  act(() => services.network.setIsOnline(true));

  expect(await findTile('Home, 11%, Add cross streets')).toBeOnTheScreen();
});

test('pulling to refresh shows another device’s edit', async () => {
  const { parent } = await renderApp();
  await findTile(/^Pets, 0%/);
  await parent.post('/v1/pets', { name: 'Biscuit' });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await findTile(/^Pets, 11%/)).toBeOnTheScreen();
});

test('Retry loads a guide that failed to load', async () => {
  const error = { code: 'invalid_request', message: 'That did not work.', fields: {} };
  const { api } = await renderApp({ handlers: { getGuide: respondWith(error, 400) } });
  const [retryButton] = await screen.findAllByRole('button', { name: 'Retry' });
  delete api.handlers.getGuide;

  fireEvent.press(retryButton);

  expect(await findTile(/^Home, 0%/)).toBeOnTheScreen();
});
