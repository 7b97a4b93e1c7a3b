import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={tone} size={72} />
      {title ? (
        <Text variant="heading" role="heading" aria-level={2} align="center">
          {title}
        </Text>
      ) : null}
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action ? <Button {...action} style={styles.action} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
  action: { alignSelf: 'stretch', marginTop: spacing.xs },
});
