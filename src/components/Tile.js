import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { Card } from './Card';

const ENTERING_SCALE = 0.88;
const PRESSED_SCALE = 0.96;
const STAGGER_MILLISECONDS = 45;
const SPRING = { duration: 350, dampingRatio: 0.65 };

/** A pressable card that springs in, staggered by `index`, and shrinks while pressed. */
export function Tile({ index = 0, style, children, ...pressableProps }) {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(isMotionReduced ? 1 : ENTERING_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withDelay(index * STAGGER_MILLISECONDS, withSpring(1, SPRING)));
  }, [index, scale]);

  // Under "reduce motion" Reanimated skips each spring and jumps to its end value.
  return (
    <Animated.View style={[style, scaleStyle]}>
      <Pressable
        role="button"
        {...pressableProps}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
        onPressOut={() => scale.set(withSpring(1, SPRING))}
        style={styles.growing}
      >
        <Card style={[styles.growing, styles.card]}>{children}</Card>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  card: { padding: 14, gap: 8 },
});
