import { createApiClient } from '../api/client';
import { createStore } from '../utils/createStore';
import { createTaskQueue } from '../utils/createTaskQueue';
import { ignoreError } from '../utils/ignoreError';
import { openAccount } from './account';
import { reportApiError } from './reportApiError';
import { createTokenStore } from './tokenStore';

/**
 * Owns the signed-in account. The state is `{ account, hasSessionExpired }`, or null until `start`
 * has read the stored token. `onRetryableError(error, retry)` reports failed background requests.
 */
export function createAuthentication(services, { onRetryableError }) {
  const { apiBaseUrl, crashReporter } = services;
  const tokenStore = createTokenStore(services.secretStore);
  const store = createStore(null);
  // Opening, expiring and wiping an account never overlap.
  const enqueueTask = createTaskQueue();

  function publishAccount(account, hasSessionExpired = false) {
    crashReporter.setUserId(account?.userId ?? null);
    store.setState({ account, hasSessionExpired });
  }

  async function activateAccount({ token, user }) {
    const account = await openAccount(services, {
      token,
      user,
      onRetryableError,
      onUserChange: (nextUser) => tokenStore.save({ token, user: nextUser }).catch(ignoreError),
      onUnauthenticated: () => expireAccount(account),
    });
    publishAccount(account);
  }

  /** Keeps the account's drafts and outbox for its next sign-in. */
  function expireAccount(account) {
    account.close();
    return enqueueTask(async () => {
      if (store.getState().account === account) {
        publishAccount(null, true);
        await tokenStore.clear();
      }
    });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    publicApi: createApiClient({
      apiBaseUrl,
      onError: (error) => reportApiError(crashReporter, error),
    }),

    start: () =>
      enqueueTask(async () => {
        const credentials = await tokenStore.load();
        return credentials ? activateAccount(credentials) : publishAccount(null);
      }),

    stop: () => enqueueTask(() => store.getState()?.account?.close()),

    signIn: (credentials) =>
      enqueueTask(async () => {
        store.getState().account?.close();
        await tokenStore.save(credentials);
        await activateAccount(credentials);
      }),

    /** Removes everything of `account` from this phone. */
    wipeAccount: (account) =>
      enqueueTask(async () => {
        account.close();
        try {
          await Promise.all([account.wipe(), tokenStore.clear()]);
        } finally {
          publishAccount(null);
        }
        // Last, because a mounted screen could schedule a reminder again.
        await services.reminders.replaceAll([]);
      }),
  };
}
