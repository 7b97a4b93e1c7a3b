import { useState } from 'react';

import { ConfirmDialog, Notice } from '../../components';

export function DraftNotice({ onDiscard }) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Notice
        icon="history"
        message="We kept your changes from last time. They aren’t saved yet."
        action={{ label: 'Discard', onPress: () => setIsConfirming(true) }}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Discard your unsaved changes?"
        message="The form goes back to what was last saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
