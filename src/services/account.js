import { focusManager, onlineManager } from '@tanstack/react-query';

import { createApiClient } from '../api/client';
import { createStore } from '../utils/createStore';
import { createTaskQueue } from '../utils/createTaskQueue';
import { ignoreError } from '../utils/ignoreError';
import { openOutbox } from './outbox/openOutbox';
import { createQueryClient, invalidateDependentQueries } from './queryClient';
import { reportApiError } from './reportApiError';
import { sendRegionOnce } from './sendRegionOnce';
import { openAccountStorage } from './storage/accountStorage';
import { openDraftStore } from './storage/draftStore';
import { persistQueries } from './storage/persistQueries';

/** Opens everything that belongs to one signed-in user, and keeps it in step with the server. */
export async function openAccount(services, options) {
  const { token, user, onUserChange, onUnauthenticated, onRetryableError } = options;
  const userStore = createStore(user);
  const enqueueUserRequest = createTaskQueue();
  let isClosed = false;

  function handleApiError(error) {
    if (isClosed) {
      return;
    }
    reportApiError(services.crashReporter, error);
    // A wrong password is also a 401, with another code.
    if (error.code === 'unauthenticated') {
      onUnauthenticated();
    } else if (error.status === 402) {
      userStore.setState({
        ...userStore.getState(),
        isEntitled: false,
        subscriptionStatus: 'expired',
      });
    }
  }

  function handleRetryableError(error, retry) {
    // Without a connection, the Offline banner already says so.
    if (!isClosed && onlineManager.isOnline()) {
      onRetryableError(error, retry);
    }
  }

  const api = createApiClient({ apiBaseUrl: services.apiBaseUrl, token, onError: handleApiError });
  const billing = services.createBilling(api);
  const queryClient = createQueryClient({ onRetryableError: handleRetryableError });
  const photoFiles = services.openPhotoFiles(user.id);
  const storage = await openAccountStorage(services, user.id);
  const drafts = await openDraftStore(storage);
  const outbox = await openOutbox({
    api,
    storage,
    photoFiles,
    createId: services.createId,
    canSend: () => !isClosed && onlineManager.isOnline() && userStore.getState().isEntitled,
    onRetryableError: handleRetryableError,
    onEditsSent: () => invalidateDependentQueries(queryClient),
  });

  /** Stores the User that `requestUser` returns. Serialized, so that no older answer comes last. */
  function updateUser(requestUser) {
    return enqueueUserRequest(async () => {
      userStore.setState(await requestUser());
      return userStore.getState();
    });
  }

  function synchronize(isAvailable) {
    if (isAvailable) {
      updateUser(billing.getEntitlement).catch(ignoreError);
      outbox.replay();
    }
  }

  const unsubscribeFunctions = [
    await persistQueries(queryClient, storage),
    sendRegionOnce({ outbox, userStore, getRegionDefaults: services.getRegionDefaults }),
    userStore.subscribe(() => onUserChange(userStore.getState())),
    userStore.subscribe(outbox.replay),
    onlineManager.subscribe(synchronize),
    focusManager.subscribe(synchronize),
  ];
  synchronize(onlineManager.isOnline());

  return {
    userId: user.id,
    token,
    userStore,
    updateUser,
    api,
    billing,
    queryClient,
    outbox,
    drafts,
    photoFiles,

    close() {
      isClosed = true;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      outbox.cancelRetry();
      storage.close();
      queryClient.clear();
    },

    async wipe() {
      await storage.wipe();
      await photoFiles.removeAll();
      await services.removeTemporaryFiles();
    },
  };
}
