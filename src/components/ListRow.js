import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../constants/theme';
import { Accessory } from './Accessory';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAppTheme } from './useAppTheme';

// Below this width, at a font scale of 1, `right` moves under the texts instead of breaking words.
const MIN_TEXT_WIDTH = 96;

/** `right` renders inside the pressable area. `actions` renders beside it, for other controls. */
export function ListRow({
  title,
  detail,
  icon,
  tone,
  left,
  right,
  actions,
  onPress,
  hasChevron = Boolean(onPress),
  isDestructive = false,
  titleStyle,
  children,
  ...containerProps
}) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const Container = onPress ? Touchable : View;

  return (
    <Row>
      <Container {...containerProps} onPress={onPress} style={styles.content}>
        {icon ? <IconCircle icon={icon} tone={isDestructive ? 'alert' : tone} /> : null}
        {left}
        <Row isWrapping style={styles.body}>
          <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <Text variant="strong" color={isDestructive ? 'dangerText' : 'text'} style={titleStyle}>
              {title}
            </Text>
            {detail ? <Text variant="detail">{detail}</Text> : null}
            {children}
          </View>
          <Accessory>{right}</Accessory>
        </Row>
        {hasChevron && <Icon name="chevron-right" color={colors.textSecondary} />}
      </Container>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  body: { flex: 1 },
  texts: { flexGrow: 1, flexShrink: 1 },
});
