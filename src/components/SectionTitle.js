import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { Text } from './Text';

export function SectionTitle({ children }) {
  return (
    <Text variant="strong" role="heading" aria-level={2} style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
