import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { useAppTheme } from './useAppTheme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };
const FAB_CLEARANCE = 72;
// Keeps the error text under a focused field above the keyboard too.
const FOCUSED_FIELD_CLEARANCE = 56;

function useRefreshControl(onRefresh) {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  }

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.primary]}
    />
  );
}

/** The gradient, header, footer and FAB around `renderBody(scrollProps)`. */
export function ScreenFrame({ header, footer, fab, onRefresh, renderBody }) {
  const { colors, gradient, shadow } = useAppTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);

  // The tab bar, where there is one, already covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const bodyBottomPadding = (footer ? 0 : bottomInset) + spacing.lg;

  const scrollProps = {
    refreshControl,
    keyboardShouldPersistTaps: 'handled',
    bottomOffset: (footer ? footerHeight - bottomInset : 0) + FOCUSED_FIELD_CLEARANCE,
    contentContainerStyle: [
      styles.content,
      { paddingBottom: bodyBottomPadding + (fab ? FAB_CLEARANCE : 0) },
    ],
  };

  return (
    <LinearGradient
      colors={gradient}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.filling, { paddingTop: insets.top }]}
    >
      {header ? <View style={styles.header}>{header}</View> : null}
      <View style={styles.filling}>
        {renderBody(scrollProps)}
        {fab ? <View style={[styles.fab, { bottom: bodyBottomPadding }]}>{fab}</View> : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { backgroundColor: colors.surface, boxShadow: shadow },
              { paddingBottom: bottomInset + spacing.md },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  fab: { position: 'absolute', right: spacing.lg, maxWidth: '90%' },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
