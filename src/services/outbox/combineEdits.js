import { areFieldsEqual } from '../../utils/merge';
import { isPhotoEdit, isSameRecord, markPending } from './edits';

/**
 * Removes each edit that a later one makes obsolete, and combines each conflict or refusal with the
 * later edit that corrects it. A pending creation or update is never changed: the server may have
 * applied it already, so it must be repeated exactly.
 */
export function combineEdits(edits) {
  for (const [index, edit] of edits.entries()) {
    if (edit.status === 'pending' && !isPhotoEdit(edit)) {
      continue;
    }
    const laterEdits = edits.slice(index + 1).filter((other) => isSameRecord(edit, other));
    if (laterEdits.some((later) => isObsoletedBy(edit, later))) {
      return combineEdits(edits.filter((other) => other !== edit));
    }
    const correction = laterEdits.find((later) => isCorrectedBy(edit, later));
    if (correction) {
      return combineEdits(applyCorrection(edits, edit, correction));
    }
  }
  return edits;
}

function isObsoletedBy(edit, later) {
  return later.type === 'delete' || (isPhotoEdit(edit) && isPhotoEdit(later));
}

/** An update corrects another only if the parent was looking at that one's values. */
function isCorrectedBy(edit, later) {
  if (later.type !== 'update' || later.status !== 'pending') {
    return false;
  }
  if (edit.type === 'create') {
    return true;
  }
  const sharedFieldNames = Object.keys(edit.values).filter((name) => name in later.values);
  return (
    sharedFieldNames.length > 0 && areFieldsEqual(edit.values, later.baseValues, sharedFieldNames)
  );
}

function applyCorrection(edits, edit, correction) {
  const values = { ...edit.values, ...correction.values };
  // A creation stays ahead of the record's other edits; an update stays behind those it builds on.
  const [keptEdit, removedEdit] = edit.type === 'create' ? [edit, correction] : [correction, edit];
  const baseValues = edit.type === 'create' ? {} : { ...correction.baseValues, ...edit.baseValues };
  return edits
    .filter((other) => other !== removedEdit)
    .map((other) => (other === keptEdit ? markPending({ ...other, values, baseValues }) : other));
}
