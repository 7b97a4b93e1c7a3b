import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export function Header({ title, onBack, right }) {
  return (
    <Row gap={spacing.md} style={styles.header}>
      {onBack ? (
        <IconButton
          variant="surface"
          icon="arrow-back"
          aria-label="Back"
          onPress={() => onBack()}
        />
      ) : null}
      <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {right}
    </Row>
  );
}

export function TabHeader({ title, eyebrow, right }) {
  return (
    <Row gap={spacing.md} style={styles.header}>
      <View style={[styles.title, styles.tabTitle]}>
        {eyebrow ? (
          <Text variant="detail" color="text">
            {eyebrow}
          </Text>
        ) : null}
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
  tabTitle: { paddingLeft: spacing.xs },
});
