import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../constants/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useAppTheme } from './useAppTheme';

/** A tinted strip. With `isAlert`, the screen reader speaks it when it appears or changes. */
export function Notice({ tone = 'warning', icon, title, message, action, isAlert, children }) {
  const { foreground, background } = useAppTheme().tones[tone];
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));

  return (
    <Row gap={0} isWrapping style={[styles.notice, { backgroundColor: background }]}>
      <Row style={styles.content}>
        {icon ? <Icon name={icon} size={20} color={foreground} /> : null}
        <View role={isAlert ? 'alert' : undefined} style={styles.texts}>
          {title ? (
            <Text variant="strong" tone={tone} style={styles.title}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant={title ? 'detail' : 'label'} tone={tone}>
              {message}
            </Text>
          ) : null}
          {children}
        </View>
      </Row>
      {action ? (
        <Touchable onPress={action.onPress} isDisabled={action.isLoading} style={styles.action}>
          <Text variant="label" tone={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'flex-end', borderRadius: radius.input },
  content: {
    flexGrow: 1,
    flexBasis: '70%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  title: { fontSize: 15 },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
});
