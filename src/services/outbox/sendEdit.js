import { hasFields, mergeFields } from '../../utils/merge';

const UPLOAD_TIMEOUT_MS = 60_000;

const SENDERS = {
  create: sendCreation,
  update: sendUpdate,
  delete: sendDeletion,
  setPhoto: sendPhoto,
  removePhoto: sendPhotoRemoval,
};

/**
 * Sends one edit; repeating it is harmless. Returns the server's `record`, null once deleted, and
 * for an update the `conflictingGroups` that were left out.
 */
export function sendEdit({ api, photoFiles, resource, edit, cachedRecord }) {
  const recordPath = resource.isSingleton ? resource.path : `${resource.path}/${edit.recordId}`;
  return SENDERS[edit.type]({ api, photoFiles, resource, edit, cachedRecord, recordPath });
}

/** An edit stores an omitted field as null. The server empties an omitted field of any type. */
function omitNulls(values) {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));
}

async function sendCreation({ api, resource, edit }) {
  const response = await api.post(resource.path, omitNulls({ ...edit.values, id: edit.recordId }));
  return { record: response.data };
}

async function sendUpdate({ api, resource, edit, cachedRecord, recordPath }) {
  const mergeInto = (theirs) =>
    mergeFields({ base: edit.baseValues, mine: edit.values, theirs }, resource.mergeGroups);

  async function writeMergedRecord(record) {
    const { changes, conflictingGroups } = mergeInto(record);
    if (!hasFields(changes)) {
      return { record, conflictingGroups };
    }
    try {
      const response = await api.put(recordPath, omitNulls({ ...record, ...changes }));
      return { record: response.data, conflictingGroups };
    } catch (error) {
      if (error.code !== 'version_conflict') {
        throw error;
      }
      return writeMergedRecord(error.current);
    }
  }

  // The server checks the cached record's version only in a write. Where the merge leaves nothing
  // to write, a stale cache could drop the edit, so the record is fetched first.
  const isCacheUsable = cachedRecord && hasFields(mergeInto(cachedRecord).changes);
  return writeMergedRecord(isCacheUsable ? cachedRecord : (await api.get(recordPath)).data);
}

async function sendDeletion({ api, recordPath }) {
  try {
    await api.delete(recordPath);
  } catch (error) {
    if (error.code !== 'not_found') {
      throw error;
    }
  }
  return { record: null };
}

async function sendPhoto({ api, photoFiles, edit, recordPath }) {
  const form = new FormData();
  form.append('photo', await photoFiles.getUploadPart(edit.photoFileName));
  const response = await api.putForm(`${recordPath}/photo`, form, {
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return { record: response.data };
}

async function sendPhotoRemoval({ api, recordPath }) {
  const response = await api.delete(`${recordPath}/photo`);
  return { record: response.data };
}
