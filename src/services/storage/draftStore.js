import { ignoreError } from '../../utils/ignoreError';

const DOCUMENT_NAME = 'drafts';

/** Unsaved form contents by name. Reads are synchronous, and every change is stored at once. */
export async function openDraftStore(storage) {
  const drafts = new Map(await storage.read(DOCUMENT_NAME));

  // After a failed write the draft is still in memory, and the next change stores it again.
  const storeDrafts = () => storage.write(DOCUMENT_NAME, [...drafts]).catch(ignoreError);

  async function removeWhere(isMatch) {
    const names = [...drafts.keys()].filter(isMatch);
    if (names.length > 0) {
      names.forEach((name) => drafts.delete(name));
      await storeDrafts();
    }
  }

  return {
    get: (name) => drafts.get(name),
    save(name, value) {
      // Copied, because a form mutates its values in place.
      drafts.set(name, JSON.parse(JSON.stringify(value)));
      return storeDrafts();
    },
    remove: (name) => removeWhere((draftName) => draftName === name),
    removeByPrefix: (prefix) => removeWhere((draftName) => draftName.startsWith(prefix)),
  };
}
