import { StyleSheet, View } from 'react-native';

import { IconCircle, Row, Text } from '../../components';
import { spacing } from '../../constants/theme';
import { resources } from '../../data/resources';
import { describeEdit, getEditTitle } from './describeEdit';

/** Names the record of an outbox edit, and lists the values that it changes. */
export function EditSummary({ edit }) {
  const { icon, tone } = resources[edit.resourceKey];
  return (
    <Row gap={spacing.md} style={styles.summary}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="strong">{getEditTitle(edit)}</Text>
        {describeEdit(edit).map((line) => (
          <Text key={line} variant="detail">
            {line}
          </Text>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  texts: { flex: 1 },
});
