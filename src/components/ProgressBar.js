import { StyleSheet, View } from 'react-native';

import { radius } from '../constants/theme';
import { useAppTheme } from './useAppTheme';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ progress, 'aria-label': label }) {
  const { colors } = useAppTheme();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.pill },
});
