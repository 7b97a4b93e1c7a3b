import { shareAsync } from 'expo-sharing';
import { AppState, Platform, Share } from 'react-native';

import { prepareSharedFile } from './temporaryFiles';

function waitForForeground() {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/**
 * Resolves when the share sheet has closed, so that a prompt that follows does not cover it.
 * A link belongs in `message`: Android ignores the share sheet's `url`.
 */
export async function shareText(message) {
  await Share.share({ message });
  // Android resolves as soon as it has started the share sheet's activity.
  if (Platform.OS === 'android') {
    await waitForForeground();
  }
}

export async function shareFile({ fileName, mimeType, content }) {
  const file = prepareSharedFile(fileName);
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
