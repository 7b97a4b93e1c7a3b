import { useQuery } from '@tanstack/react-query';

import { IDLE_POLL_INTERVAL_MS, POLL_INTERVAL_MS } from '../constants/sharing';
import { sharingQueryKeys } from './sharingQueryKeys';
import { useApi } from './useApi';

// Rounding hides network latency, so that a poll without news re-renders nothing.
const CLOCK_OFFSET_PRECISION_MS = 10_000;

function useLiveStatusOptions() {
  const api = useApi();
  return {
    queryKey: sharingQueryKeys.liveStatus,
    queryFn: async () => {
      const { serverTime, ...liveStatus } = (await api.get('/v1/live-status')).data;
      const stepCount = Math.round(
        (Date.parse(serverTime) - Date.now()) / CLOCK_OFFSET_PRECISION_MS,
      );
      return { ...liveStatus, clockOffsetMs: stepCount * CLOCK_OFFSET_PRECISION_MS };
    },
    staleTime: 0,
    // The next poll is the retry, and the Activity tab shows the failure.
    retry: false,
    meta: { isSilent: true },
  };
}

/**
 * Polls live sessions, unacknowledged incidents and dose statuses: every 3 seconds while a session
 * is live or `isWatched` is set, and slowly otherwise. React Query pauses this in the background.
 */
export function useLiveStatus({ isWatched = false } = {}) {
  return useQuery({
    ...useLiveStatusOptions(),
    refetchInterval: ({ state }) =>
      isWatched || state.data?.liveSessions.length > 0 ? POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
  });
}

const selectClockOffset = (liveStatus) => liveStatus.clockOffsetMs;

/** Returns the server's clock minus the device's, as of the latest poll. Sends no request. */
export function useClockOffsetMs() {
  const query = useQuery({ ...useLiveStatusOptions(), enabled: false, select: selectClockOffset });
  return query.data ?? 0;
}
