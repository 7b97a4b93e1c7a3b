import { StyleSheet } from 'react-native';

import { ListRow, Row, Text } from '../../components';
import { createChecklist } from '../../data/checklists';
import { getRecordName } from '../../data/resources';
import { RecordAvatar } from './RecordAvatar';
import { RecordDetails } from './RecordDetails';
import { SyncBadge } from './SyncBadge';

export function RecordRow({ resource, record, index, guide, actions, onPress }) {
  const warning = resource.getWarning?.(record);
  const missingItem = createChecklist(resource, [record]).find((item) => !item.isFilled);

  return (
    <ListRow
      title={getRecordName(resource, record)}
      left={<RecordAvatar resource={resource} record={record} index={index} />}
      onPress={onPress}
      hasChevron={!actions}
      actions={actions}
    >
      <RecordDetails resource={resource} record={record} guide={guide} />
      {warning ? (
        <Text variant="label" color="dangerText" numberOfLines={2}>
          {warning}
        </Text>
      ) : null}
      {missingItem ? (
        <Text variant="detail" color="link">
          {missingItem.prompt}
        </Text>
      ) : null}
      <Row style={styles.badge}>
        <SyncBadge resourceKey={resource.key} recordId={record.id} />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: { paddingTop: 2 },
});
