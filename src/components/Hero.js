import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { Circle } from './Circle';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAppTheme } from './useAppTheme';

/** The opening of a screen without a header. The default `icon` is Backsoon's mark. */
export function Hero({ icon = 'night-shelter', title, message }) {
  const { colors, tones, shadow } = useAppTheme();

  return (
    <View style={styles.hero}>
      <Circle size={84} color={colors.surface} style={{ boxShadow: shadow }}>
        <Icon name={icon} size={44} color={tones.pink.foreground} />
      </Circle>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      {message ? <Text align="center">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
