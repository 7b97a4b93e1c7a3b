import { createTaskQueue } from '../utils/createTaskQueue';

const SECRET_NAME = 'authentication';

/** Stores `{ token, user }`. The user carries the entitlement, for a start without a network. */
export function createTokenStore(secretStore) {
  // Serialized, so that a save in progress cannot undo a sign-out.
  const enqueueTask = createTaskQueue();

  return {
    load: () => enqueueTask(async () => JSON.parse(await secretStore.getItem(SECRET_NAME))),
    save: (credentials) =>
      enqueueTask(() => secretStore.setItem(SECRET_NAME, JSON.stringify(credentials))),
    clear: () => enqueueTask(() => secretStore.removeItem(SECRET_NAME)),
  };
}
