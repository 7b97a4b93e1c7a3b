import { Image, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { Circle } from './Circle';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAppTheme } from './useAppTheme';

const BRAND_MARK = require('../../assets/brand-mark.png');
const MARK_SIZE = 44;

/** The opening of a screen without a header. Without `icon` it shows Backsoon's mark. */
export function Hero({ icon, title, message }) {
  const { colors, tones, shadow } = useAppTheme();
  const markColor = tones.pink.foreground;

  return (
    <View style={styles.hero}>
      <Circle size={84} color={colors.surface} style={{ boxShadow: shadow }}>
        {icon ? (
          <Icon name={icon} size={MARK_SIZE} color={markColor} />
        ) : (
          <Image source={BRAND_MARK} tintColor={markColor} style={styles.mark} />
        )}
      </Circle>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      {message ? <Text align="center">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  hero: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
