// An edit is one queued write. docs/offline.md lists its properties.

export function isPhotoEdit(edit) {
  return edit.type === 'setPhoto' || edit.type === 'removePhoto';
}

export function isSameRecord(first, second) {
  return first.resourceKey === second.resourceKey && first.recordId === second.recordId;
}

/** Returns `edit` ready to be sent again, without its conflict or refusal. */
export function markPending(edit) {
  const { theirValues, error, isRecordDeleted, ...pendingEdit } = edit;
  return { ...pendingEdit, status: 'pending' };
}

/**
 * Returns the oldest edit that can be sent. Photos follow all other edits, so that a slow upload or
 * an outage of the photo store never delays an allergy.
 */
export function findNextEdit(edits) {
  const refusedCreations = edits.filter(
    (edit) => edit.type === 'create' && edit.status === 'refused',
  );
  const sendableEdits = edits.filter(
    (edit) =>
      edit.status === 'pending' &&
      !refusedCreations.some((creation) => isSameRecord(creation, edit)),
  );
  return sendableEdits.find((edit) => !isPhotoEdit(edit)) ?? sendableEdits[0];
}
