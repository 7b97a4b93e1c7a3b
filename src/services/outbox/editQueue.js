import { createStore } from '../../utils/createStore';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { ignoreError } from '../../utils/ignoreError';
import { combineEdits } from './combineEdits';

const DOCUMENT_NAME = 'outbox';

/** The stored list of unsent edits, oldest first. A change is visible only once it is stored. */
export async function openEditQueue({ storage, photoFiles }) {
  const store = createStore((await storage.read(DOCUMENT_NAME)) ?? []);
  const enqueueTask = createTaskQueue();

  function removeUnusedPhotos(previousEdits, edits) {
    for (const { photoFileName } of previousEdits) {
      if (photoFileName && !edits.some((edit) => edit.photoFileName === photoFileName)) {
        photoFiles.remove(photoFileName).catch(ignoreError);
      }
    }
  }

  function changeEdits(transformEdits) {
    return enqueueTask(async () => {
      const previousEdits = store.getState();
      const edits = combineEdits(transformEdits(previousEdits));
      await storage.write(DOCUMENT_NAME, edits);
      store.setState(edits);
      removeUnusedPhotos(previousEdits, edits);
    });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    append: (edit) => changeEdits((edits) => [...edits, edit]),
    /** Replaces the edit, if it is still queued, with the list that `getReplacements` returns. */
    replace: (editId, getReplacements) =>
      changeEdits((edits) =>
        edits.flatMap((edit) => (edit.id === editId ? getReplacements(edit) : edit)),
      ),
  };
}
