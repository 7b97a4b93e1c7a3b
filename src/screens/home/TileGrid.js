import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';

// The window width, at the default font size, that two tiles need for their titles.
const MINIMUM_TWO_COLUMN_WIDTH = 260;

/** Two columns, or one when large text would break the tiles' words. */
export function TileGrid({ children, ...viewProps }) {
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale >= MINIMUM_TWO_COLUMN_WIDTH ? '40%' : '100%';

  return (
    <View {...viewProps} style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1 },
});
