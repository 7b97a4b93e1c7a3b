import { AppState, Platform, Share } from 'react-native';

import { shareText } from './sharing';

const flushPromises = () => new Promise(setImmediate);

/** Makes Share.share settle as it does on this platform. Returns the function that closes the sheet. */
const mockShareSheet = Platform.select({
  ios() {
    let closeSheet;
    jest.spyOn(Share, 'share').mockReturnValue(new Promise((resolve) => (closeSheet = resolve)));
    return closeSheet;
  },
  android() {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    return () => AppState.addEventListener.mock.lastCall[1]('active');
  },
});

test('sharing resolves only when the share sheet has closed', async () => {
  const closeSheet = mockShareSheet();
  const onResolved = jest.fn();

  shareText('Hello').then(onResolved);
  await flushPromises();
  expect(onResolved).not.toHaveBeenCalled();

  closeSheet();
  await flushPromises();
  expect(onResolved).toHaveBeenCalled();
});
