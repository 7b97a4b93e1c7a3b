import { createTaskQueue } from '../../utils/createTaskQueue';
import { findNextEdit } from './edits';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Sends pending edits one at a time while `canSend()`, and backs off after a failure. */
export function createReplayer({ editQueue, settleEdit, canSend, onRetryableError, onEditsSent }) {
  const enqueueTask = createTaskQueue();
  let retryTimer;
  let failureCount = 0;

  const getSendableEdit = () => (canSend() ? findNextEdit(editQueue.getState()) : undefined);

  function cancelRetry() {
    clearTimeout(retryTimer);
  }

  function handleFailure(error) {
    if (!canSend()) {
      return;
    }
    if (failureCount === 0) {
      onRetryableError(error, retryNow);
    }
    const delay = FIRST_RETRY_DELAY_MS * 2 ** failureCount;
    retryTimer = setTimeout(replay, Math.min(delay, MAX_RETRY_DELAY_MS));
    failureCount += 1;
  }

  async function sendPendingEdits() {
    cancelRetry();
    let settledCount = 0;
    try {
      for (let edit = getSendableEdit(); edit; edit = getSendableEdit()) {
        await settleEdit(edit);
        settledCount += 1;
        failureCount = 0;
      }
    } catch (error) {
      handleFailure(error);
    }
    if (settledCount > 0) {
      onEditsSent();
    }
  }

  /** Resolves when nothing more can be sent for now. Never rejects. */
  function replay() {
    return enqueueTask(sendPendingEdits);
  }

  /** A retry that the parent asks for restarts the backoff, and reports its own failure. */
  function retryNow() {
    failureCount = 0;
    return replay();
  }

  return { replay, retryNow, cancelRetry };
}
