import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(),
}));

test.each([
  ['succeed', 'success'],
  ['warn', 'warning'],
])('%s plays the system’s %s feedback', async (functionName, feedbackType) => {
  await haptics[functionName]();

  expect(notificationAsync).toHaveBeenLastCalledWith(feedbackType);
});

test('a device without haptics causes no error', async () => {
  selectionAsync.mockRejectedValue(new Error('Haptics are unavailable.'));

  await expect(haptics.select()).resolves.toBeUndefined();
});
