import { Linking } from 'react-native';

import { Notice } from './Notice';

/** Explains a denied permission, and opens the app's page in the system settings. */
export function PermissionHint({ message, onOpenSettings = Linking.openSettings }) {
  return (
    <Notice
      isAlert
      icon="lock"
      message={message}
      action={{ label: 'Open Settings', onPress: () => onOpenSettings() }}
    />
  );
}
