import { Badge, PendingBadge } from '../../components';
import { useRefusedEdit } from '../../hooks/useRefusedEdit';
import { useIsPending } from '../../hooks/useSyncStatus';

/** Marks a record that has an edit which the server has not accepted. */
export function SyncBadge({ resourceKey, recordId }) {
  const isPending = useIsPending(resourceKey, recordId);
  const refusedEdit = useRefusedEdit(resourceKey, recordId);

  if (refusedEdit) {
    return <Badge label="Not saved" tone="alert" icon="error-outline" />;
  }
  return isPending ? <PendingBadge /> : null;
}
