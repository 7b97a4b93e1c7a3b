import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../constants/theme';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAppTheme } from './useAppTheme';

/** Segments wrap onto further lines when large text does not fit on one. */
export function SegmentedControl({ options, value, onChange, 'aria-label': groupLabel }) {
  const { colors, tones } = useAppTheme();

  return (
    <Row
      role="radiogroup"
      aria-label={groupLabel}
      gap={0}
      isWrapping
      style={[styles.track, { backgroundColor: tones.neutral.background }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text variant="strong" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: radius.input + 2 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs / 2,
    borderRadius: radius.input,
  },
  label: { fontSize: 14 },
});
