import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { radius, spacing, typography } from '../constants/theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 76;

/** `toast` is `{ id, message, action }` or null. A toast with an action stays longer. */
export function Toast({ toast, onDismiss }) {
  useAnnouncement(toast?.message);

  if (!toast) {
    return null;
  }
  return (
    <KeyboardStickyView style={styles.container}>
      <Snackbar
        key={toast.id}
        visible
        duration={toast.action ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
        action={toast.action && { ...toast.action, labelStyle: typography.strong }}
        onDismiss={onDismiss}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        <Text variant="label" color="inverseOnSurface" role="alert">
          {toast.message}
        </Text>
      </Snackbar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.input },
});
