import { useState } from 'react';

import { findRecord } from '../../data/guideRecords';
import { resources } from '../../data/resources';
import { GuideGate } from './GuideGate';
import { MissingRecordScreen } from './MissingRecordScreen';
import { RecordEditor } from './RecordEditor';

function RecordLookup({ guide, resource, recordId, ...editorProps }) {
  const record = findRecord(guide, resource, recordId);
  // A record that is deleted while its form is open keeps the form, with whatever was typed.
  const [initialRecord] = useState(record);

  if (recordId && !initialRecord) {
    return <MissingRecordScreen resource={resource} />;
  }
  return (
    <RecordEditor
      guide={guide}
      resource={resource}
      record={record ?? initialRecord}
      {...editorProps}
    />
  );
}

/**
 * Route params: `resourceKey`; `recordId`, omitted for a singleton or a new record; `focusField`;
 * and, for a new record, its `title` and `preset` values.
 */
export function RecordEditorScreen({ route }) {
  const { resourceKey, ...params } = route.params;
  const resource = resources[resourceKey];

  return (
    <GuideGate key={`${resourceKey}/${params.recordId}`} title={resource.title}>
      {(guide) => <RecordLookup guide={guide} resource={resource} {...params} />}
    </GuideGate>
  );
}

export function ProfileScreen({ route }) {
  return <RecordEditorScreen route={{ params: { ...route.params, resourceKey: 'profile' } }} />;
}
