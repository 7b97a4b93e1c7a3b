import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { Button } from './Button';
import { useAppTheme } from './useAppTheme';

/** The floating action of a list. Pass it as the `fab` of a Screen, which positions it. */
export function Fab({ icon = 'add', ...buttonProps }) {
  const { shadow } = useAppTheme();
  return <Button {...buttonProps} icon={icon} style={[styles.fab, { boxShadow: shadow }]} />;
}

const styles = StyleSheet.create({
  fab: { minHeight: 56, paddingRight: spacing.xl },
});
