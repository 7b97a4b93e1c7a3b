import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../constants/theme';
import { Card } from './Card';
import { Row } from './Row';
import { useAppTheme } from './useAppTheme';

export function SkeletonBlock({ width = '100%', height = 14, style }) {
  const { colors } = useAppTheme();
  return <View style={[styles.block, { width, height, backgroundColor: colors.divider }, style]} />;
}

export function Skeleton({ rowCount = 3 }) {
  return (
    <Card variant="list" accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={spacing.md} style={styles.row}>
          <SkeletonBlock width={40} height={40} />
          <View style={styles.lines}>
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="75%" height={12} />
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.card },
  row: { paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
