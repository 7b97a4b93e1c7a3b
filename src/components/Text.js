import { Text as NativeText } from 'react-native';

import { maxFontScales, typography } from '../constants/theme';
import { useAppTheme } from './useAppTheme';

const SECONDARY_VARIANTS = ['detail', 'caption'];

/** `color` is a key of the theme's colors. `tone` names a tone and takes precedence. */
export function Text({ variant = 'body', color, tone, align, style, ...textProps }) {
  const { colors, tones } = useAppTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text';
  const colorValue = tone ? tones[tone].foreground : colors[color ?? defaultColor];

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[typography[variant], { color: colorValue, textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
