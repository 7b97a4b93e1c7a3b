import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { IDLE_POLL_INTERVAL_MS } from '../constants/sharing';
import { useAuthentication } from '../context/AuthenticationContext';
import { guideQueryKey } from '../services/queryClient';

export { guideQueryKey };

const STALE_TIME_MS = 30_000;

/**
 * `data` is the whole guide with unsent edits applied, or undefined until it is first loaded. It
 * comes from the outbox; the query only schedules fetches and tracks their state.
 */
export function useGuide({ isPolled = false } = {}) {
  const { outbox } = useAuthentication().account;
  const data = useSyncExternalStore(outbox.subscribe, () => outbox.getState().guide);
  const { isError, refetch } = useQuery({
    queryKey: guideQueryKey,
    queryFn: () => outbox.refreshGuide().then(() => null),
    staleTime: STALE_TIME_MS,
    refetchInterval: isPolled && IDLE_POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    meta: { isPersisted: false },
  });
  return { data, isError, refetch };
}
