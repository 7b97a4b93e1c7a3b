import { replaceEqualDeep } from '@tanstack/react-query';

import { createStore } from '../../utils/createStore';
import { applyEdits } from './applyEdits';
import { openEditQueue } from './editQueue';
import { openGuideStore } from './guideStore';
import { createOutboxActions } from './outboxActions';
import { createReplayer } from './replayer';
import { settleEdit } from './settleEdit';

/**
 * The one path for writes to the guide. Its state is `{ guide, edits }`: the unsent edits, and the
 * guide with those edits applied. docs/offline.md describes the behaviour.
 */
export async function openOutbox(options) {
  const { api, storage, photoFiles, createId, canSend, onRetryableError, onEditsSent } = options;
  const guideStore = await openGuideStore({ api, storage });
  const editQueue = await openEditQueue({ storage, photoFiles });
  const store = createStore(undefined);

  function publishState() {
    const confirmedGuide = guideStore.getState();
    const edits = editQueue.getState();
    const guide = confirmedGuide && applyEdits(confirmedGuide, edits);
    // Unchanged records keep their identity, so that their rows do not render again.
    store.setState(replaceEqualDeep(store.getState(), { guide, edits }));
  }

  publishState();
  guideStore.subscribe(publishState);
  editQueue.subscribe(publishState);

  const replayer = createReplayer({
    editQueue,
    canSend,
    onRetryableError,
    onEditsSent,
    settleEdit: (edit) => settleEdit({ api, photoFiles, guideStore, editQueue, createId }, edit),
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    refreshGuide: guideStore.refresh,
    ...replayer,
    ...createOutboxActions({ editQueue, photoFiles, createId, replay: replayer.replay }),
  };
}
