import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { prepareSharedFile } from './temporaryFiles';

/** A link belongs in `message`: Android ignores the share sheet's `url`. */
export async function shareText(message) {
  await Share.share({ message });
}

export async function shareFile({ fileName, mimeType, content }) {
  const file = prepareSharedFile(fileName);
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
