import { findRecord } from '../data/guideRecords';
import { createTaskQueue } from '../utils/createTaskQueue';
import { hasFields, pickChangedFields, pickFields } from '../utils/merge';
import { openDraftPhoto } from './draftPhoto';

/** The start of the name of every draft of one record. */
export function getDraftPrefix(resource, recordId) {
  return `${resource.key}/${recordId}/`;
}

/**
 * One open form. It remembers the values that the form was opened with, as the base of the merge.
 * A draft holds only the changed fields with their base, so the others show their latest values.
 * The draft of a new record also holds its photo, which cannot be uploaded before Save.
 */
export function openRecordEditor({ outbox, drafts, photoFiles, createId }, resource, options) {
  const { recordId, draftName = '', initialValues } = options;
  const { guide } = outbox.getState();
  // Serialized, so that a double tap on Save creates one record.
  const enqueueTask = createTaskQueue();

  let isNew = !resource.isSingleton && !recordId;
  let savedRecord = isNew ? null : (findRecord(guide, resource, recordId) ?? { id: recordId });

  const getDraftName = () => getDraftPrefix(resource, isNew ? 'new' : savedRecord.id) + draftName;

  function loadDraft() {
    const storedDraft = drafts.get(getDraftName());
    // The app can be killed after it has queued a new record and before it has removed the draft.
    const isAlreadySaved = isNew && findRecord(guide, resource, storedDraft?.recordId);
    return isAlreadySaved ? undefined : storedDraft;
  }

  const draft = loadDraft();
  savedRecord ??= { ...initialValues, id: draft?.recordId ?? createId() };
  let baseRecord = { ...savedRecord, ...draft?.baseValues };
  let changes = draft?.formValues ?? {};
  const photo = openDraftPhoto({ photoFiles, createId }, draft?.photoFileName);

  function storeDraft() {
    const photoFileName = isNew ? photo.getFileName() : undefined;
    if (!hasFields(changes) && !photoFileName) {
      return drafts.remove(getDraftName());
    }
    return drafts.save(getDraftName(), {
      recordId: baseRecord.id,
      baseValues: isNew ? {} : pickFields(baseRecord, Object.keys(changes)),
      formValues: changes,
      photoFileName,
    });
  }

  function saveDraft(formValues) {
    const baseFormValues = resource.toFormValues(baseRecord);
    changes = pickChangedFields(baseFormValues, formValues, resource.mergeGroups);
    return storeDraft();
  }

  async function setDraftPhoto(uri) {
    await (uri ? photo.replace(uri) : photo.remove());
    await storeDraft();
  }

  function removeDraft() {
    baseRecord = savedRecord;
    changes = {};
    return drafts.remove(getDraftName());
  }

  function discardDraft() {
    photo.remove();
    return removeDraft();
  }

  async function saveValues(values) {
    if (isNew) {
      await outbox.createRecord(resource, { ...baseRecord, ...values });
    } else {
      await outbox.updateRecord(resource, baseRecord, values);
    }
    savedRecord = { ...baseRecord, ...pickFields(values, Object.keys(values)) };
    const draftRemoval = removeDraft();
    isNew = false;
    await draftRemoval;
    if (photo.getFileName()) {
      await outbox.setPhoto(resource, savedRecord, photo.getUri());
      photo.remove();
    }
  }

  return {
    recordId: savedRecord.id,
    isNew,
    hasRestoredDraft: draft !== undefined,
    savedFormValues: resource.toFormValues(savedRecord),
    initialFormValues: { ...resource.toFormValues(baseRecord), ...draft?.formValues },
    hasDraft: () => drafts.get(getDraftName()) !== undefined,
    saveDraft,
    getDraftPhotoUri: photo.getUri,
    setDraftPhoto: (uri) => enqueueTask(() => setDraftPhoto(uri)),
    discardDraft,
    save: (values) => enqueueTask(() => saveValues(values)),
  };
}
