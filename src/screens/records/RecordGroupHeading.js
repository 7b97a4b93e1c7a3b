import { StyleSheet, View } from 'react-native';

import { Button, Row, Text } from '../../components';
import { spacing } from '../../constants/theme';

export function RecordGroupHeading({ group, canReorder, isReordering, onReorderingChange }) {
  return (
    <Row style={styles.heading}>
      <View style={styles.texts}>
        <Text variant="strong" role="heading" aria-level={2}>
          {group.title}
        </Text>
        {group.note ? (
          <Text variant="detail" color="text">
            {group.note}
          </Text>
        ) : null}
      </View>
      {canReorder && (
        <Button
          variant="text"
          label={isReordering ? 'Done' : 'Reorder'}
          onPress={() => onReorderingChange(!isReordering)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingLeft: spacing.xs },
  texts: { flex: 1 },
});
