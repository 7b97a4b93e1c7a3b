import { Icon } from './Icon';
import { useAppTheme } from './useAppTheme';

export function SelectionMark({ isChecked, size = 26 }) {
  const { colors } = useAppTheme();
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'radio-button-unchecked'}
      color={isChecked ? colors.accent : colors.inputBorder}
      size={size}
    />
  );
}
