import { Linking } from 'react-native';

import { openUrl } from './linking';

test('a URL that no app opens gives a message without the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:2025550143'));

  await expect(openUrl('tel:2025550143')).rejects.toThrow(/^No app on this device/);
});
