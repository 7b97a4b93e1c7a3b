import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { useAppTheme } from './useAppTheme';

/** A decorative icon: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color }) {
  const { colors } = useAppTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? colors.text} />;
}
