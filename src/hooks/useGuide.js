import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useAuthentication } from '../context/AuthenticationContext';
import { findRecord } from '../services/outbox/guideRecords';
import { guideQueryKey } from '../services/queryClient';

export { guideQueryKey };

const STALE_TIME_MILLISECONDS = 30_000;

/** The query schedules fetches and tracks their state. The data is the outbox's. */
function useGuideSelection(selectData) {
  const { outbox } = useAuthentication().account;
  const data = useSyncExternalStore(outbox.subscribe, () => {
    const { guide } = outbox.getState();
    return guide && selectData(guide);
  });
  const { error, isError, refetch } = useQuery({
    queryKey: guideQueryKey,
    queryFn: () => outbox.refreshGuide().then(() => null),
    staleTime: STALE_TIME_MILLISECONDS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    meta: { isPersisted: false },
  });
  return { data, error, isError, isPending: data === undefined && !isError, refetch };
}

/** `data` is the whole guide with unsent edits applied, or undefined until it is first loaded. */
export function useGuide() {
  return useGuideSelection((guide) => guide);
}

/** `data` is the resource's list of records, or its singleton. */
export function useRecords(resource) {
  return useGuideSelection((guide) => guide[resource.key]);
}

/** `data` is null when the record does not exist. A singleton needs no `recordId`. */
export function useRecord(resource, recordId) {
  return useGuideSelection((guide) => findRecord(guide, resource, recordId));
}
