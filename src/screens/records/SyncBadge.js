import { Badge, PendingBadge } from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Returns the refused edit of a record, if any. A singleton has no `recordId`. */
export function useRefusedEdit(resourceKey, recordId) {
  return useSyncStatus().refusedEdits.find(
    (edit) => edit.resourceKey === resourceKey && (!recordId || edit.recordId === recordId),
  );
}

/** Marks a record that has an edit which the server has not accepted. */
export function SyncBadge({ resourceKey, recordId }) {
  const isPending = useSyncStatus().isPending(resourceKey, recordId);
  const refusedEdit = useRefusedEdit(resourceKey, recordId);

  if (refusedEdit) {
    return <Badge label="Not saved" tone="alert" icon="error-outline" />;
  }
  return isPending ? <PendingBadge /> : null;
}
