import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAppTheme } from './useAppTheme';

function getVariantColors({ colors, tones }, variant) {
  return {
    primary: { foreground: colors.onPrimary, background: colors.primary },
    secondary: { foreground: colors.accent, background: colors.surface },
    tonal: tones.blue,
    danger: { foreground: colors.onPrimary, background: colors.danger },
    text: { foreground: colors.link },
    dangerText: { foreground: tones.alert.foreground },
  }[variant];
}

/** A pill button. Paper's Button truncates its label to one line, which fails with large text. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  isCompact = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { foreground, background } = getVariantColors(useAppTheme(), variant);
  const hasFill = Boolean(background);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        hasFill ? { backgroundColor: background } : styles.unfilled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !isLoading ? <Icon name={icon} size={20} color={foreground} /> : null}
      <Text
        variant={hasFill && !isCompact ? 'button' : 'strong'}
        align="center"
        style={{ color: foreground }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: sizes.touchTarget },
  unfilled: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
