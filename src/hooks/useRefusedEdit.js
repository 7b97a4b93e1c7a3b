import { useSyncStatus } from './useSyncStatus';

/** Returns the refused edit of a record, if any. A singleton has no `recordId`. */
export function useRefusedEdit(resourceKey, recordId) {
  return useSyncStatus().refusedEdits.find(
    (edit) => edit.resourceKey === resourceKey && (!recordId || edit.recordId === recordId),
  );
}
