import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text, Touchable, useAnnouncement, useAppTheme } from '../../components';
import { radius, sizes, spacing } from '../../constants/theme';

/** Filled red, because a tinted Notice is easy to miss on the pink end of the gradient. */
export function IncidentAlert({ title, detail, onView }) {
  const { colors } = useAppTheme();
  useAnnouncement(`${title}. ${detail}`);

  return (
    <Row style={[styles.alert, { backgroundColor: colors.danger }]}>
      <Icon name="warning" size={22} color={colors.onPrimary} />
      <View role="alert" style={styles.texts}>
        <Text variant="strong" color="onPrimary" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" color="onPrimary" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      <Touchable onPress={onView} style={[styles.button, { borderColor: colors.onPrimary }]}>
        <Text variant="label" color="onPrimary">
          View
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  alert: { padding: spacing.sm, paddingLeft: spacing.md, borderRadius: radius.card },
  texts: { flex: 1 },
  button: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
});
