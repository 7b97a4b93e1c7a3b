import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, IconCircle, Row, Text, Touchable } from '../../components';
import { DOSE_FLAG_LABELS, ENTRY_TYPES } from '../../constants/sharing';
import { entryTypeTones, spacing } from '../../constants/theme';
import { describeNextDose } from '../../utils/dose';
import { getEntryTitle } from '../../utils/logEntry';
import { joinDetails } from '../../utils/text';
import { formatTimestamp } from '../../utils/time';

function listBadges({ retractedAt, dose, isIncident, acknowledgedAt }) {
  if (retractedAt) {
    return [{ label: 'Taken back', tone: 'neutral' }];
  }
  const flagLabel = DOSE_FLAG_LABELS[dose?.flag];
  return [
    flagLabel && { label: flagLabel, tone: 'warning', icon: 'warning' },
    dose?.isRescue && { label: 'Rescue medicine', tone: 'alert' },
    isIncident && acknowledgedAt && { label: 'Seen by you', tone: 'neutral', icon: 'check' },
  ].filter(Boolean);
}

/**
 * `doseStatus` is given for a medicine's latest dose, and adds the time of the next one.
 * Pressing the parent's own entry calls `onRetract`.
 */
export const EntryRow = memo(function EntryRow({ entry, doseStatus, timeContext, onRetract }) {
  const { occurredAt, retractedAt } = entry;
  const canRetract = entry.author === 'parent' && !retractedAt;
  const Container = canRetract ? Touchable : View;
  const containerProps = canRetract
    ? { onPress: () => onRetract(entry), accessibilityHint: 'Offers to take this back' }
    : { accessible: true };
  const textStyle = retractedAt && styles.retracted;
  const detail = joinDetails([
    entry.dose?.amount,
    entry.text,
    describeNextDose(doseStatus, timeContext),
  ]);
  const badges = listBadges(entry);

  return (
    <Container {...containerProps} style={styles.row}>
      <IconCircle
        icon={ENTRY_TYPES[entry.type].icon}
        tone={retractedAt ? 'neutral' : entryTypeTones[entry.type]}
      />
      <View style={styles.texts}>
        <Row gap={0} isWrapping style={styles.heading}>
          <Text variant="strong" style={[styles.title, textStyle]}>
            {getEntryTitle(entry)}
          </Text>
          <Text variant="detail">{formatTimestamp(occurredAt, timeContext)}</Text>
        </Row>
        {detail ? (
          <Text variant="detail" style={textStyle}>
            {detail}
          </Text>
        ) : null}
        {badges.length > 0 && (
          <Row gap={spacing.xs} isWrapping style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )}
      </View>
    </Container>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, justifyContent: 'center' },
  heading: { justifyContent: 'space-between' },
  title: { paddingRight: spacing.sm },
  retracted: { textDecorationLine: 'line-through' },
  badges: { paddingTop: spacing.xs },
});
