import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../constants/theme';
import { ScreenFrame } from './ScreenFrame';

export function Screen({
  isScrollable = true,
  isCentered = false,
  contentStyle,
  scrollRef,
  children,
  ...frameProps
}) {
  function renderBody({ contentContainerStyle, ...scrollProps }) {
    const style = [contentContainerStyle, styles.body, isCentered && styles.centered, contentStyle];
    if (!isScrollable) {
      return <View style={[styles.fixed, style]}>{children}</View>;
    }
    // `tabIndex` lets a hardware keyboard scroll a screen that has no controls.
    return (
      <KeyboardAwareScrollView
        {...scrollProps}
        ref={scrollRef}
        tabIndex={0}
        contentContainerStyle={style}
      >
        {children}
      </KeyboardAwareScrollView>
    );
  }

  return <ScreenFrame {...frameProps} renderBody={renderBody} />;
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  centered: { justifyContent: 'center' },
  fixed: { flex: 1 },
});
