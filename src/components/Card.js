import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../constants/theme';
import { Accessory } from './Accessory';
import { Divider } from './Divider';
import { IconCircle } from './IconCircle';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAppTheme } from './useAppTheme';

function insertDividers(children) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

export function Card({
  title,
  icon,
  tone,
  accessory,
  variant,
  isSelected = false,
  style,
  children,
  ...containerProps
}) {
  const { colors, shadow } = useAppTheme();
  const isList = variant === 'list';
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      {...containerProps}
      style={[
        styles.card,
        isList && styles.list,
        { backgroundColor: colors.surface },
        { boxShadow: isSelected ? `0 0 0 2px ${colors.accent}` : shadow },
        style,
      ]}
    >
      {title ? (
        <Row gap={spacing.md} style={isList && styles.listHeading}>
          {icon ? <IconCircle icon={icon} tone={tone} size={32} /> : null}
          <Text variant="strong" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          <Accessory>{accessory}</Accessory>
        </Row>
      ) : null}
      {isList ? insertDividers(children) : children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
  list: { paddingVertical: spacing.xs, gap: 0 },
  listHeading: { paddingTop: spacing.md },
  title: { flex: 1 },
});
