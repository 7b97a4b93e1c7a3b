import { Circle } from './Circle';
import { Icon } from './Icon';
import { useAppTheme } from './useAppTheme';

export function IconCircle({ icon, tone = 'blue', size = 40 }) {
  const { foreground, background } = useAppTheme().tones[tone];
  return (
    <Circle size={size} color={background}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </Circle>
  );
}
