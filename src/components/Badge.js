import { StyleSheet } from 'react-native';

import { radius, spacing } from '../constants/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAppTheme } from './useAppTheme';

export function Badge({ label, tone = 'neutral', icon, iconSize = 14 }) {
  const { foreground, background } = useAppTheme().tones[tone];
  return (
    <Row gap={spacing.xs} style={[styles.badge, { backgroundColor: background }]}>
      {icon ? <Icon name={icon} size={iconSize} color={foreground} /> : null}
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

export function PendingBadge() {
  return <Badge label="Pending" tone="warning" icon="schedule" />;
}

export function LiveBadge() {
  return <Badge label="Live" tone="green" icon="circle" iconSize={7} />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
