import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

const DOCUMENT_NAME = 'queries';
const MAX_CACHE_BYTES = 1_000_000;

/** Restores the cached queries, then stores them as they change. Returns a function that stops. */
export async function persistQueries(queryClient, storage) {
  const persister = createAsyncStoragePersister({
    key: DOCUMENT_NAME,
    // The account's storage takes objects, and makes the JSON itself.
    storage: {
      getItem: storage.read,
      setItem: storage.write,
      removeItem: (name) => storage.write(name, null),
    },
    serialize: (client) => ({
      ...client,
      clientState: { mutations: [], queries: selectStoredQueries(client.clientState.queries) },
    }),
    deserialize: (client) => client,
  });

  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity });
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      // The default drops a query whose last fetch failed, which is every query without a signal.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  });
}

/** Fills `MAX_CACHE_BYTES` with current data before history, and the newest of each first. */
function selectStoredQueries(queries) {
  const getRank = (query) => (query.meta?.isHistory ? 1 : 0);
  const sortedQueries = queries
    .map(removeFetchError)
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );

  let remainingBytes = MAX_CACHE_BYTES;
  const storedQueries = [];
  for (const query of sortedQueries) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount <= remainingBytes) {
      remainingBytes -= byteCount;
      storedQueries.push(query);
    }
  }
  return storedQueries;
}

function removeFetchError(query) {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}
