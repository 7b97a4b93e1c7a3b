import { useState } from 'react';

import { Button, ConfirmDialog } from '../../components';
import { useToast } from '../../context/ToastContext';
import { getRecordName } from '../../data/resources';
import { useRecordActions } from '../../hooks/useRecordActions';

export function DeleteRecordButton({ resource, record, onDeleted }) {
  const { deleteRecord } = useRecordActions(resource);
  const { showError } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    deleteRecord(record).then(onDeleted, showError);
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="delete-outline"
        label={`Delete ${resource.noun}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Delete ${getRecordName(resource, record)}?`}
        message={resource.deleteMessage ?? 'This can’t be undone.'}
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
