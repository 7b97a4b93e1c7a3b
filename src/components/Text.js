import { Text as NativeText } from 'react-native';

import { typography } from '../constants/theme';
import { useAppTheme } from './useAppTheme';

const SECONDARY_VARIANTS = ['detail', 'caption'];

// Titles are large already; at 200% one word would be wider than a small phone.
const MAX_FONT_SIZE_MULTIPLIERS = { title: 1.4, heading: 1.6, tab: 1.2 };

/** `color` is a key of the theme's colors. `tone` names a tone and takes precedence. */
export function Text({ variant = 'body', color, tone, align, style, ...textProps }) {
  const { colors, tones } = useAppTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text';
  const colorValue = tone ? tones[tone].foreground : colors[color ?? defaultColor];

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIERS[variant]}
      {...textProps}
      style={[typography[variant], { color: colorValue, textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
