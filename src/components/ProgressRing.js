import { StyleSheet, View } from 'react-native';
import Svg, { Circle as SvgCircle } from 'react-native-svg';

import { Circle } from './Circle';
import { Icon } from './Icon';
import { useAppTheme } from './useAppTheme';

const STROKE_WIDTH = 6;

/** Decorative: the parent control's label states `percent`. */
export function ProgressRing({ percent, tone = 'blue', icon, size = 56 }) {
  const { foreground, background } = useAppTheme().tones[tone];
  const ringRadius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const ring = { cx: size / 2, cy: size / 2, r: ringRadius, strokeWidth: STROKE_WIDTH };

  return (
    <Circle size={size}>
      <View style={styles.rings}>
        <Svg width={size} height={size} fill="none">
          <SvgCircle {...ring} stroke={background} />
          {percent > 0 && (
            <SvgCircle
              {...ring}
              stroke={foreground}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percent) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      {icon ? <Icon name={icon} size={Math.round(size * 0.44)} color={foreground} /> : null}
    </Circle>
  );
}

const styles = StyleSheet.create({
  // An SVG stroke starts at 3 o'clock; the rotation moves its start to the top.
  rings: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
