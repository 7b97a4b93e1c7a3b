import { hasFields, pickChangedFields, pickFields } from '../../utils/merge';
import { isSameRecord, markPending } from './edits';

/** The parent's writes and decisions. Each resolves once it is stored, before it is sent. */
export function createOutboxActions({ editQueue, photoFiles, createId, replay }) {
  async function appendEdit(type, resource, record, details) {
    await editQueue.append({
      id: createId(),
      type,
      status: 'pending',
      resourceKey: resource.key,
      recordId: record.id,
      // Names the edit after its record has left the guide.
      recordLabel: { name: record.name, title: record.title },
      values: {},
      ...details,
    });
    replay();
  }

  async function replaceEdit(editId, getReplacements) {
    await editQueue.replace(editId, getReplacements);
    replay();
  }

  const discardEdit = (editId) => replaceEdit(editId, () => []);
  const retryEdit = (editId) => replaceEdit(editId, (edit) => [markPending(edit)]);

  async function retryRefusedEdits(resource, record) {
    const target = { resourceKey: resource.key, recordId: record.id };
    const refusedEdits = editQueue
      .getState()
      .filter((edit) => edit.status === 'refused' && isSameRecord(edit, target));
    await Promise.all(refusedEdits.map((edit) => retryEdit(edit.id)));
  }

  return {
    async createRecord(resource, { id = createId(), ...values }) {
      const details = { values: pickFields(values, Object.keys(values)) };
      await appendEdit('create', resource, { ...values, id }, details);
      return id;
    },

    /** `baseRecord` is the record as the parent saw it. Only what differs from it is queued. */
    updateRecord(resource, baseRecord, values) {
      const changes = pickChangedFields(baseRecord, values, resource.mergeGroups);
      if (!hasFields(changes)) {
        return retryRefusedEdits(resource, baseRecord);
      }
      const baseValues = pickFields(baseRecord, Object.keys(changes));
      return appendEdit('update', resource, baseRecord, { values: changes, baseValues });
    },

    deleteRecord: (resource, record) => appendEdit('delete', resource, record),

    async setPhoto(resource, record, uri) {
      const photoFileName = `${createId()}.jpg`;
      await photoFiles.add(photoFileName, uri);
      await appendEdit('setPhoto', resource, record, { photoFileName });
    },

    removePhoto: (resource, record) => appendEdit('removePhoto', resource, record),

    /** Overwrites only the value that the parent was shown. A newer one is a new conflict. */
    keepMine: (editId) =>
      replaceEdit(editId, (edit) => [
        markPending({ ...edit, baseValues: edit.theirValues ?? edit.baseValues }),
      ]),

    keepTheirs: discardEdit,
    discardEdit,
    retryEdit,
  };
}
