import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { CardSegment, EmptyState, Fab, ListRow, ListScreen, QueryState } from '../../components';
import { selectGroupRecords } from '../../data/recordLists';
import { useGuide } from '../../hooks/useGuide';
import { RecordGroupHeading } from './RecordGroupHeading';
import { RecordRow } from './RecordRow';
import { ReorderButtons } from './ReorderButtons';

/** Flattens a group for FlatList. A titled group has a heading and ends in its own "Add" row. */
function createGroupRows(group, guide) {
  const records = selectGroupRecords(group, guide);
  const recordRows = records.map((record, index) => ({ key: record.id, record, index }));
  const rows = group.title
    ? [{ key: group.title, isHeading: true }, ...recordRows, { key: group.addLabel }]
    : recordRows;
  return rows.map((row) => ({ ...row, group, records }));
}

/**
 * The list screen of every collection; `list` comes from data/recordLists.js. A row opens the
 * editor unless `onOpenRecord` is given. `renderActions(record)` adds buttons to a row.
 */
export function RecordList({ list, header, onOpenRecord, renderActions }) {
  const navigation = useNavigation();
  const guideQuery = useGuide();
  const [isReordering, setIsReordering] = useState(false);
  const guide = guideQuery.data;
  const rows = guide ? list.groups.flatMap((group) => createGroupRows(group, guide)) : [];
  const [firstGroup] = list.groups;
  const addAction = { label: firstGroup.addLabel, icon: 'add', onPress: () => addTo(firstGroup) };

  function addTo({ resource, preset, addLabel }) {
    navigation.navigate('RecordEditor', { resourceKey: resource.key, preset, title: addLabel });
  }

  function editRecord(record, resource) {
    navigation.navigate('RecordEditor', { resourceKey: resource.key, recordId: record.id });
  }

  function renderRow({ item: { group, records, record, index, isHeading } }) {
    const { resource } = group;
    const canReorder = Boolean(group.isReorderable) && records.length > 1;

    if (isHeading) {
      return (
        <RecordGroupHeading
          group={group}
          canReorder={canReorder}
          isReordering={isReordering}
          onReorderingChange={setIsReordering}
        />
      );
    }
    if (!record) {
      return (
        <CardSegment isFirst={records.length === 0} isLast>
          <ListRow
            icon="add"
            tone="blue"
            title={group.addLabel}
            hasChevron={false}
            onPress={() => addTo(group)}
          />
        </CardSegment>
      );
    }
    return (
      <CardSegment isFirst={index === 0} isLast={!group.title && index === records.length - 1}>
        <RecordRow
          resource={resource}
          record={record}
          index={index}
          guide={guide}
          onPress={() => (onOpenRecord ?? editRecord)(record, resource)}
          actions={
            canReorder && isReordering ? (
              <ReorderButtons resource={resource} records={records} index={index} />
            ) : (
              renderActions?.(record)
            )
          }
        />
      </CardSegment>
    );
  }

  return (
    <ListScreen
      header={header}
      fab={rows.length > 0 && !firstGroup.title && <Fab {...addAction} />}
      onRefresh={guideQuery.refetch}
      data={rows}
      renderItem={renderRow}
      ListEmptyComponent={
        <QueryState query={guideQuery}>
          {() => (
            <EmptyState
              icon={firstGroup.resource.icon}
              tone={firstGroup.resource.tone}
              title={list.emptyTitle}
              message={list.emptyMessage}
              action={addAction}
            />
          )}
        </QueryState>
      }
    />
  );
}
