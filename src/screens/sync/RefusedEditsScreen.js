import { useState } from 'react';

import { Button, Card, ConfirmDialog, EmptyState, Header, Notice, Screen } from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { getEditTitle } from './describeEdit';
import { EditSummary } from './EditSummary';

function getRefusalReason({ error, isRecordDeleted }) {
  if (isRecordDeleted) {
    return 'This was deleted on another phone, so there is nothing left to change.';
  }
  return Object.values(error.fields).join('\n') || error.message;
}

function RefusedEditCard({ edit, onFix }) {
  const { retryEdit, discardEdit } = useSyncStatus();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const title = getEditTitle(edit);
  const canFix = !edit.isRecordDeleted && edit.type !== 'delete';
  // A refusal that names no field, such as a full list, may pass later without any change.
  const canRetry = !edit.isRecordDeleted && Object.keys(edit.error.fields).length === 0;

  return (
    <Card>
      <EditSummary edit={edit} />
      <Notice tone="alert" message={getRefusalReason(edit)} />
      {canFix && <Button isCompact label="Fix" aria-label={`Fix ${title}`} onPress={onFix} />}
      {canRetry && (
        <Button isCompact variant="tonal" label="Try again" onPress={() => retryEdit(edit.id)} />
      )}
      <Button
        variant="dangerText"
        label="Discard"
        aria-label={`Discard the edit to ${title}`}
        onPress={() => setIsDiscarding(true)}
      />
      <ConfirmDialog
        isVisible={isDiscarding}
        title={`Discard the edit to ${title}?`}
        message="Your guide stays as it was before this edit."
        confirmLabel="Discard edit"
        isDestructive
        onConfirm={() => discardEdit(edit.id)}
        onCancel={() => setIsDiscarding(false)}
      />
    </Card>
  );
}

export function RefusedEditsScreen({ navigation }) {
  const { refusedEdits } = useSyncStatus();

  function openEditor({ resourceKey, recordId }) {
    navigation.navigate('RecordEditor', { resourceKey, recordId });
  }

  return (
    <Screen header={<Header title="Edits to fix" onBack={navigation.goBack} />}>
      {refusedEdits.map((edit) => (
        <RefusedEditCard key={edit.id} edit={edit} onFix={() => openEditor(edit)} />
      ))}
      {refusedEdits.length === 0 && (
        <EmptyState
          icon="check"
          tone="green"
          title="Nothing left to fix"
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
