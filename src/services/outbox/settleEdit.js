import { findRecord } from '../../data/guideRecords';
import { resources } from '../../data/resources';
import { pickFields } from '../../utils/merge';
import { sendEdit } from './sendEdit';

const PAUSING_STATUSES = [401, 402];

/**
 * Sends `edit` and stores the outcome: it leaves the queue, or stays as conflicts or as a refusal.
 * Rejects, leaving the edit pending, when the same request can succeed later.
 */
export async function settleEdit({ api, photoFiles, guideStore, editQueue, createId }, edit) {
  const resource = resources[edit.resourceKey];
  const cachedRecord = findRecord(guideStore.getState(), resource, edit.recordId);

  async function storeRefusal({ code, message, fields = {} }) {
    const isRecordDeleted = code === 'not_found';
    if (isRecordDeleted) {
      await guideStore.confirmRecord(resource, edit.recordId, null);
    }
    await editQueue.replace(edit.id, () => [
      { ...edit, status: 'refused', error: { code, message, fields }, isRecordDeleted },
    ]);
  }

  async function storeResult({ record, conflictingGroups = [] }) {
    const conflicts = conflictingGroups.map((fieldNames) => ({
      ...edit,
      id: createId(),
      status: 'conflict',
      values: pickFields(edit.values, fieldNames),
      baseValues: pickFields(edit.baseValues, fieldNames),
      theirValues: pickFields(record, fieldNames),
    }));
    // The record is stored first: a kill between the two writes repeats the edit and loses nothing.
    await guideStore.confirmRecord(resource, edit.recordId, record);
    await editQueue.replace(edit.id, () => conflicts);
  }

  let result;
  try {
    result = await sendEdit({ api, photoFiles, resource, edit, cachedRecord });
  } catch (error) {
    if (error.isRetryable || PAUSING_STATUSES.includes(error.status)) {
      throw error;
    }
    return storeRefusal(error);
  }
  return storeResult(result);
}
