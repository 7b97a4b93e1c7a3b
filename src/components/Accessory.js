import { StyleSheet } from 'react-native';

import { Text } from './Text';

/** The trailing slot of a row: a string becomes detail text, and a node renders unchanged. */
export function Accessory({ children }) {
  if (typeof children !== 'string') {
    return children;
  }
  return (
    <Text variant="detail" align="right" style={styles.text}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 0, maxWidth: '40%' },
});
