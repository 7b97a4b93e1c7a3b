import { describeValues, getRecordName, resources } from '../../data/resources';
import { isFilled } from '../../utils/completion';

const ACTION_SUMMARIES = {
  delete: 'Removed from your guide',
  setPhoto: 'New photo',
  removePhoto: 'Photo removed',
};

export function getEditTitle(edit) {
  return getRecordName(resources[edit.resourceKey], edit.record);
}

/** Returns the lines that tell a parent what an outbox edit changes. */
export function describeEdit(edit) {
  if (edit.type in ACTION_SUMMARIES) {
    return [ACTION_SUMMARIES[edit.type]];
  }
  // A new record lists only its filled fields; an update lists cleared fields too.
  const values =
    edit.type === 'create'
      ? Object.fromEntries(Object.entries(edit.values).filter(([, value]) => isFilled(value)))
      : edit.values;
  return describeValues(resources[edit.resourceKey], values).map(
    ({ label, text }) => `${label}: ${text}`,
  );
}
