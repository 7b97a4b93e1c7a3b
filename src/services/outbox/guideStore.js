import { findRecord, putRecord, removeRecord } from '../../data/guideRecords';
import { createStore } from '../../utils/createStore';
import { createTaskQueue } from '../../utils/createTaskQueue';

const DOCUMENT_NAME = 'guide';

/** The guide as the server last confirmed it, without unsent edits. Undefined until fetched. */
export async function openGuideStore({ api, storage }) {
  const store = createStore(await storage.read(DOCUMENT_NAME));
  // Serialized, so that an older response never follows a newer one.
  const enqueueFetch = createTaskQueue();
  let confirmedWriteCount = 0;

  function replaceGuide(guide) {
    store.setState(guide);
    return storage.write(DOCUMENT_NAME, guide);
  }

  async function fetchGuide() {
    const writeCountAtStart = confirmedWriteCount;
    const { data: guide } = await api.get('/v1/guide');
    // The server may have read this response before it applied a write that is now confirmed.
    return confirmedWriteCount === writeCountAtStart ? replaceGuide(guide) : fetchGuide();
  }

  /** Stores the server's answer to a write. `record` is null when the record no longer exists. */
  async function confirmRecord(resource, recordId, record) {
    confirmedWriteCount += 1;
    const guide = store.getState();
    if (!guide) {
      return;
    }
    if (record === null) {
      await replaceGuide(removeRecord(guide, resource, recordId));
      return;
    }
    const storedVersion = findRecord(guide, resource, recordId)?.version ?? 0;
    // A photo changes a record without changing its version.
    if (record.version >= storedVersion) {
      await replaceGuide(putRecord(guide, resource, record));
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    refresh: () => enqueueFetch(fetchGuide),
    confirmRecord,
  };
}
