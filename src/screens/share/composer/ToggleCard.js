import { StyleSheet } from 'react-native';

import { Card, SwitchRow } from '../../../components';
import { spacing } from '../../../constants/theme';

/** A switch whose `children` are shown while it is on. */
export function ToggleCard({ children, ...switchProps }) {
  return (
    <Card style={[styles.card, switchProps.isChecked && styles.expanded]}>
      <SwitchRow {...switchProps} />
      {switchProps.isChecked && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: spacing.sm },
  expanded: { paddingBottom: spacing.lg },
});
