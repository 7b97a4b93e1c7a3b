import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** The gap between the cards of a ListScreen. */
export function CardSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
});
