import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../constants/theme';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useAppTheme } from './useAppTheme';

/** Returns the box style shared by all input-like controls. */
export function useInputBoxStyle({ isFocused = false, error }) {
  const { colors } = useAppTheme();
  const focusBorderColor = isFocused ? colors.accent : colors.inputBorder;
  const borderColor = error ? colors.dangerText : focusBorderColor;

  return {
    minHeight: sizes.input,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor,
    backgroundColor: isFocused ? colors.surface : colors.inputBackground,
    // A shadow thickens the border without moving the text.
    boxShadow: isFocused || error ? `0 0 0 1px ${borderColor}` : undefined,
  };
}

/** Puts `label` above a control, and `error` or `hint` below it. */
export function FieldFrame({ label, labelAccessory, error, hint, children }) {
  useAnnouncement(error && [label, error].filter(Boolean).join(': '));

  return (
    <View style={styles.frame}>
      {label ? (
        <Row style={styles.labelRow}>
          <Text variant="label">{label}</Text>
          {labelAccessory}
        </Row>
      ) : null}
      {children}
      {error ? (
        <Text variant="caption" color="dangerText" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labelRow: { justifyContent: 'space-between', columnGap: spacing.sm },
});
