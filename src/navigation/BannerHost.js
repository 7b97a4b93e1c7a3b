import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';

/**
 * Draws `banners` once, below the status bar. Their height is added to the top inset of
 * `children`, so every screen makes room for them and its gradient continues behind them.
 */
export function BannerHost({ banners, children }) {
  const insets = useSafeAreaInsets();
  const [bannersHeight, setBannersHeight] = useState(0);
  const contentInsets = useMemo(
    () => ({ ...insets, top: insets.top + (bannersHeight > 0 ? bannersHeight + spacing.sm : 0) }),
    [insets, bannersHeight],
  );

  return (
    <View role="main" style={styles.host}>
      <View
        testID="banners"
        onLayout={(event) => setBannersHeight(event.nativeEvent.layout.height)}
        style={[styles.banners, { top: insets.top + spacing.sm }]}
      >
        {banners}
      </View>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  banners: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    zIndex: 1,
  },
});
