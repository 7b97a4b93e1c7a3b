import { Switch } from 'react-native-paper';

import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';
import { useAppTheme } from './useAppTheme';

export function CheckRow({ isChecked, onChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={Boolean(isChecked)}
      onPress={() => onChange(!isChecked)}
      right={<SelectionMark isChecked={isChecked} />}
      hasChevron={false}
      {...rowProps}
    />
  );
}

export function RadioRow({ onSelect, ...rowProps }) {
  return <CheckRow role="radio" onChange={() => onSelect()} {...rowProps} />;
}

export function SwitchRow({ isChecked, onChange, isDisabled, ...rowProps }) {
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...rowProps}
      actions={
        <Switch
          // React Native's Switch does not translate `aria-label`.
          accessibilityLabel={rowProps.title}
          value={Boolean(isChecked)}
          onValueChange={onChange}
          disabled={isDisabled}
          color={colors.accent}
          hitSlop={12}
        />
      }
    />
  );
}
