import { Image, StyleSheet } from 'react-native';

import { radius } from '../constants/theme';
import { Circle } from './Circle';
import { Text } from './Text';
import { useAppTheme } from './useAppTheme';

/** Shows the photo at `source` over the initial of `name`, which remains if the photo fails. */
export function Avatar({ name, source, tone = 'pink', size = 44 }) {
  const { tones } = useAppTheme();
  // Destructuring iterates by code point, so a leading emoji stays whole.
  const [initial = ''] = name?.trim() ?? '';
  const initialSize = { fontSize: Math.round(size * 0.42), lineHeight: Math.round(size * 0.6) };

  return (
    <Circle size={size} color={tones[tone].background}>
      <Text variant="strong" tone={tone} allowFontScaling={false} style={initialSize}>
        {initial.toUpperCase()}
      </Text>
      {source ? <Image source={source} style={styles.photo} /> : null}
    </Circle>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.pill },
});
