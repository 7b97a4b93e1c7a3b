import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAppTheme } from './useAppTheme';

export function Chip({ label, icon, isSelected = false, role = 'button', ...touchableProps }) {
  const { colors } = useAppTheme();
  const labelColor = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...touchableProps}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.inputBorder },
      ]}
    >
      {icon ? <Icon name={icon} size={18} color={colors[labelColor]} /> : null}
      <Text variant="strong" color={labelColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { fontSize: 15 },
});
