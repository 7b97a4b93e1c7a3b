import { Linking } from 'react-native';

export async function openUrl(url) {
  try {
    await Linking.openURL(url);
  } catch {
    // The original error quotes the URL, which can hold a phone number or a link's token.
    throw new Error('No app on this device can open that.');
  }
}

export function openSettings() {
  return Linking.openSettings();
}
