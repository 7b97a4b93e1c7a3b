import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';

export function Row({ gap = spacing.sm, isWrapping = false, style, ...viewProps }) {
  return (
    <View {...viewProps} style={[styles.row, isWrapping && styles.wrapping, { gap }, style]} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
