import { useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { Notice } from './Notice';

/**
 * A ConfirmDialog for an action that needs the server; mount it while it is open. It shows
 * progress until `onConfirm` settles, and a rejection inside the dialog, so that input is kept.
 */
export function ActionDialog({ onConfirm, children, ...dialogProps }) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function handleConfirm() {
    setIsPending(true);
    setError(null);
    try {
      await onConfirm();
    } catch (rejection) {
      setError(rejection);
    } finally {
      setIsPending(false);
    }
  }

  return (
    <ConfirmDialog {...dialogProps} isVisible isLoading={isPending} onConfirm={handleConfirm}>
      {children}
      {error && <Notice tone="alert" icon="error" message={error.message} isAlert />}
    </ConfirmDialog>
  );
}
