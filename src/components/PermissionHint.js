import { Notice } from './Notice';

/** Explains a denied permission. `onOpenSettings` opens the system settings. */
export function PermissionHint({ message, onOpenSettings }) {
  return (
    <Notice
      isAlert
      icon="lock"
      message={message}
      action={{ label: 'Open Settings', onPress: () => onOpenSettings() }}
    />
  );
}
