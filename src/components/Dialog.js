import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../constants/theme';
import { Button } from './Button';
import { useModalRegistration } from './DialogHost';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useAppTheme } from './useAppTheme';

const VERTICAL_MARGIN = 56;

/** The backdrop, Android's back button and VoiceOver's escape gesture all call `onDismiss`. */
export function Dialog({ isVisible, title, message, actions = [], onDismiss, children }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(null);
  const maxHeight = viewportHeight && viewportHeight - insets.top - insets.bottom - VERTICAL_MARGIN;
  useAnnouncement(isVisible && title);
  useModalRegistration(isVisible);

  if (!isVisible) {
    return null;
  }
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          style={styles.viewport}
        >
          <PaperDialog
            visible
            onDismiss={onDismiss}
            style={[styles.dialog, { backgroundColor: colors.surface }]}
          >
            <ScrollView
              style={{ maxHeight }}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Text variant="heading" role="heading" aria-level={2}>
                {title}
              </Text>
              {message ? <Text color="textSecondary">{message}</Text> : null}
              {children}
              <View style={styles.actions}>
                {actions.map((action) => (
                  <Button key={action.label} {...action} />
                ))}
              </View>
            </ScrollView>
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  dialog: { marginHorizontal: spacing.lg, borderRadius: radius.card },
  // Paper's Dialog adds the top margin.
  content: { gap: spacing.md, paddingHorizontal: 20, paddingBottom: spacing.lg },
  actions: { gap: spacing.sm, paddingTop: spacing.xs },
});
