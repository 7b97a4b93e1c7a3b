import { StyleSheet, View } from 'react-native';

import { radius } from '../constants/theme';

/** A decorative disc that centers its children. */
export function Circle({ size, color, style, children }) {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: color }, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
