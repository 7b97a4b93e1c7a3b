import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { Accessory } from './Accessory';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAppTheme } from './useAppTheme';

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
  const Container = onPress ? Touchable : View;

  return (
    <Row>
      <Container {...containerProps} onPress={onPress} style={styles.content}>
        {icon ? <IconCircle icon={icon} tone={isDestructive ? 'alert' : tone} /> : null}
        {left}
        <View style={styles.texts}>
          <Text variant="strong" color={isDestructive ? 'dangerText' : 'text'} style={titleStyle}>
            {title}
          </Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
          {children}
        </View>
        <Accessory>{right}</Accessory>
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
  texts: { flex: 1 },
});
