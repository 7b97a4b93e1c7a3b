import { findRecord, putRecord, removeRecord } from '../../data/guideRecords';
import { resources } from '../../data/resources';

/** Returns the guide that the parent sees: the confirmed one, with the unsent edits on top. */
export function applyEdits(confirmedGuide, edits) {
  const guide = edits.reduce(applyEdit, confirmedGuide);
  const emergencyContacts = [...guide.emergencyContacts].sort(
    (first, second) => (first.order ?? 0) - (second.order ?? 0),
  );
  return { ...guide, emergencyContacts };
}

function applyEdit(guide, edit) {
  const resource = resources[edit.resourceKey];
  const record = findRecord(guide, resource, edit.recordId);

  if (edit.type === 'create') {
    // The record exists already when only the response to its creation was lost.
    return record || edit.isRecordDeleted
      ? guide
      : putRecord(guide, resource, { ...edit.values, id: edit.recordId });
  }
  // Refused values stay visible, to be corrected. A refused deletion or photo has none.
  if (!record || (edit.status === 'refused' && edit.type !== 'update')) {
    return guide;
  }
  if (edit.type === 'delete') {
    return removeRecord(guide, resource, edit.recordId);
  }
  return putRecord(guide, resource, { ...record, ...getChangedFields(edit) });
}

function getChangedFields({ type, values, photoFileName = null }) {
  return type === 'update'
    ? values
    : { photoUrl: photoFileName, pendingPhotoFileName: photoFileName };
}
