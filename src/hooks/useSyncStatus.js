import { useMemo, useSyncExternalStore } from 'react';

import { useAuthentication } from '../context/AuthenticationContext';
import { findRecord } from '../data/guideRecords';
import { resources } from '../data/resources';

function hasUnsentEdit(edits, resourceKeys, recordId) {
  return edits.some(
    (edit) =>
      [resourceKeys].flat().includes(edit.resourceKey) && (!recordId || edit.recordId === recordId),
  );
}

/** Whether one record, or any record of one or several resources, has an unsent edit. */
export function useIsPending(resourceKeys, recordId) {
  const { outbox } = useAuthentication().account;
  return useSyncExternalStore(outbox.subscribe, () =>
    hasUnsentEdit(outbox.getState().edits, resourceKeys, recordId),
  );
}

/** The unsent edits, each with its `record`, and the parent's ways to resolve them. */
export function useSyncStatus() {
  const { outbox } = useAuthentication().account;
  const { guide, edits } = useSyncExternalStore(outbox.subscribe, outbox.getState);

  return useMemo(() => {
    const unsentEdits = edits.map((edit) => ({
      ...edit,
      record: findRecord(guide, resources[edit.resourceKey], edit.recordId) ?? edit.recordLabel,
    }));
    return {
      unsentEdits,
      unsentCount: unsentEdits.length,
      conflicts: unsentEdits.filter((edit) => edit.status === 'conflict'),
      refusedEdits: unsentEdits.filter((edit) => edit.status === 'refused'),
      isPending: (resourceKeys, recordId) => hasUnsentEdit(edits, resourceKeys, recordId),
      keepMine: outbox.keepMine,
      keepTheirs: outbox.keepTheirs,
      discardEdit: outbox.discardEdit,
      retryEdit: outbox.retryEdit,
      retryNow: outbox.retryNow,
    };
  }, [outbox, guide, edits]);
}
