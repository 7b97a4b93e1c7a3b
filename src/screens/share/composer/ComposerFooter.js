import { useState } from 'react';

import { Button, ConfirmDialog } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { isEditShared } from '../../../utils/composerWarnings';
import { describeUnsentEdits } from '../UnsentEditsNotice';

/** The submit button. It asks first when the link would miss edits that are not synced yet. */
export function ComposerFooter({ isEditing, isSaving, validateThen, onSave }) {
  const isOnline = useIsOnline();
  const { unsentEdits } = useSyncStatus();
  const [confirmation, setConfirmation] = useState(null);

  function saveOrConfirm(values) {
    const edits = unsentEdits.filter((edit) => isEditShared(edit, values));
    return edits.length > 0 ? setConfirmation({ values, edits }) : onSave(values);
  }

  function handleConfirm() {
    setConfirmation(null);
    onSave(confirmation.values);
  }

  if (!isOnline) {
    return <Button label="Connect to share" icon="wifi-off" isDisabled />;
  }
  return (
    <>
      <Button
        label={isEditing ? 'Save changes' : 'Create link'}
        icon={isEditing ? undefined : 'link'}
        isLoading={isSaving}
        onPress={validateThen(saveOrConfirm)}
      />
      {confirmation && (
        <ConfirmDialog
          isVisible
          title="Some changes aren’t sent yet"
          message={`${describeUnsentEdits(confirmation.edits)} Your sitter won’t see them until they’re sent.`}
          confirmLabel="Share anyway"
          cancelLabel="Wait"
          onConfirm={handleConfirm}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
