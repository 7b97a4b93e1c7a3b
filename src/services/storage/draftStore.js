import { createStore } from '../../utils/createStore';
import { ignoreError } from '../../utils/ignoreError';

const DOCUMENT_NAME = 'drafts';

/** Unsaved form contents by name. Reads are synchronous, and every change is stored at once. */
export async function openDraftStore(storage) {
  const store = createStore(new Map(await storage.read(DOCUMENT_NAME)));

  function storeDrafts(drafts) {
    store.setState(drafts);
    // After a failed write the draft is still in memory, and the next change stores it again.
    return storage.write(DOCUMENT_NAME, [...drafts]).catch(ignoreError);
  }

  async function removeWhere(isMatch) {
    const remainingEntries = [...store.getState()].filter(([name]) => !isMatch(name));
    if (remainingEntries.length < store.getState().size) {
      await storeDrafts(new Map(remainingEntries));
    }
  }

  return {
    subscribe: store.subscribe,
    getAll: store.getState,
    get: (name) => store.getState().get(name),
    save(name, value) {
      // Copied, because a form mutates its values in place.
      return storeDrafts(new Map(store.getState()).set(name, JSON.parse(JSON.stringify(value))));
    },
    remove: (name) => removeWhere((draftName) => draftName === name),
    removeByPrefix: (prefix) => removeWhere((draftName) => draftName.startsWith(prefix)),
  };
}
