import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { POLL_INTERVAL_MS } from '../constants/sharing';
import { invalidateQueryKeys, SESSION_DEPENDENT_KEYS, sharingQueryKeys } from './sharingQueryKeys';
import { useApi } from './useApi';

const PAGE_SIZE = 30;

const selectSessions = (data) => data.pages.flatMap((page) => page.items);

/** `data` holds the ended sessions of every loaded page, newest first. */
export function usePastSessions({ isSubscribed = true } = {}) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: sharingQueryKeys.pastSessions,
    queryFn: async ({ pageParam }) => {
      const params = { state: 'ended', limit: PAGE_SIZE, cursor: pageParam ?? undefined };
      return (await api.get('/v1/sessions', { params })).data;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectSessions,
    subscribed: isSubscribed,
    meta: { isHistory: true },
  });
}

function findListedSession(queryClient, sessionId) {
  const liveSessions = queryClient.getQueryData(sharingQueryKeys.liveStatus)?.liveSessions ?? [];
  const pastPages = queryClient.getQueryData(sharingQueryKeys.pastSessions);
  const pastSessions = pastPages ? selectSessions(pastPages) : [];
  return [...liveSessions, ...pastSessions].find((session) => session.id === sessionId);
}

export function useCareSession(sessionId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: sharingQueryKeys.getCareSession(sessionId),
    queryFn: async () => (await api.get(`/v1/sessions/${sessionId}`)).data,
    initialData: () => findListedSession(queryClient, sessionId),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.state === 'live' && POLL_INTERVAL_MS,
    meta: { isHistory: true, isSilent: true },
  });
}

/** Stays pending until the lists have refetched, so that no screen shows the earlier state. */
function useSessionMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => invalidateQueryKeys(queryClient, SESSION_DEPENDENT_KEYS),
  });
}

export function useEndCareSession() {
  const api = useApi();
  return useSessionMutation((sessionId) => api.post(`/v1/sessions/${sessionId}/end`));
}

export function useUpdateCareSession(sessionId) {
  const api = useApi();
  return useSessionMutation((update) => api.put(`/v1/sessions/${sessionId}`, update));
}
