import { sizes } from '../constants/theme';
import { Circle } from './Circle';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAppTheme } from './useAppTheme';

/** Requires `aria-label`, since it shows no text. */
export function IconButton({ icon, tone = 'blue', variant = 'tonal', ...touchableProps }) {
  const { colors, tones } = useAppTheme();
  const { foreground, background } = {
    tonal: tones[tone],
    primary: { foreground: colors.onPrimary, background: colors.primary },
    surface: { foreground: colors.text, background: colors.surface },
    plain: { foreground: colors.textSecondary },
  }[variant];

  return (
    <Touchable {...touchableProps}>
      <Circle size={sizes.touchTarget} color={background}>
        <Icon name={icon} size={22} color={foreground} />
      </Circle>
    </Touchable>
  );
}
