import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../constants/theme';
import { Divider } from './Divider';
import { useAppTheme } from './useAppTheme';

/** One row of a virtualized list whose rows together look like a single card. */
export function CardSegment({ isFirst, isLast, children }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.lg },
  first: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
