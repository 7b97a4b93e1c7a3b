import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';

export const guideQueryKey = ['guide'];

/** `onRetryableError(error, retry)` is called once per outage of a query, however often it polls. */
export function createQueryClient({ onRetryableError } = {}) {
  const failingQueries = new WeakSet();

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onSuccess: (data, query) => failingQueries.delete(query),
      onError(error, query) {
        if (error.isRetryable && !query.meta?.isSilent && !failingQueries.has(query)) {
          failingQueries.add(query);
          onRetryableError(error, retryFailedQueries);
        }
      },
    }),
    defaultOptions: {
      // Requests fail without a connection instead of pausing, so that no spinner waits for one.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (retryCount, error) =>
          retryCount < 1 && Boolean(error.isRetryable) && onlineManager.isOnline(),
        // A collected query would also leave the offline cache.
        gcTime: Infinity,
      },
      // The variables of a mutation can hold a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  function retryFailedQueries() {
    queryClient.refetchQueries({
      type: 'active',
      predicate: (query) => failingQueries.delete(query),
    });
  }

  return queryClient;
}

/** Links, sessions and dose times on the server follow the guide's records. */
export function invalidateDependentQueries(queryClient) {
  queryClient.invalidateQueries({
    predicate: (query) => query.queryKey[0] !== guideQueryKey[0],
  });
}
