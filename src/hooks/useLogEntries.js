import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { POLL_INTERVAL_MS } from '../constants/sharing';
import { mergeEntries } from '../utils/logEntry';
import { sharingQueryKeys } from './sharingQueryKeys';
import { useApi } from './useApi';
import { useRequestId } from './useRequestId';

// `cursor` is the greatest `updatedAt` that a poll has received, exactly as the server sent it.
const EMPTY_FEED = { entries: [], cursor: undefined };

const selectEntries = (feed) => feed.entries;

/** `data` holds a session's entries, newest first. Each fetch asks only for what has changed. */
export function useLogEntries(session, { isSubscribed = true } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = sharingQueryKeys.getLogEntries(session.id);
  const getFeed = () => queryClient.getQueryData(queryKey) ?? EMPTY_FEED;
  const isLive = session.state === 'live';

  return useQuery({
    queryKey,
    queryFn: async () => {
      const after = getFeed().cursor;
      const { data } = await api.get(`/v1/sessions/${session.id}/entries`, { params: { after } });
      return {
        entries: mergeEntries(getFeed().entries, data.items),
        cursor: data.items.at(-1)?.updatedAt ?? after,
      };
    },
    select: selectEntries,
    // mergeEntries already keeps the identity of unchanged entries.
    structuralSharing: false,
    staleTime: 0,
    refetchInterval: isLive && POLL_INTERVAL_MS,
    subscribed: isSubscribed,
    retry: false,
    meta: { isHistory: !isLive, isSilent: true },
  });
}

/** Leaves `cursor` unchanged: an earlier entry by the sitter may not have been polled yet. */
function useEntryMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (entry) => {
      queryClient.setQueryData(
        sharingQueryKeys.getLogEntries(entry.sessionId),
        (feed) => feed && { ...feed, entries: mergeEntries(feed.entries, [entry]) },
      );
      return queryClient.invalidateQueries({ queryKey: sharingQueryKeys.liveStatus });
    },
  });
}

export function useCreateParentNote(sessionId) {
  const api = useApi();
  const sendWithId = useRequestId();
  return useEntryMutation((text) =>
    sendWithId({ text }, (body) => api.post(`/v1/sessions/${sessionId}/entries`, body)),
  );
}

export function useRetractLogEntry() {
  const api = useApi();
  return useEntryMutation(
    async (entryId) => (await api.post(`/v1/entries/${entryId}/retract`)).data,
  );
}

export function useAcknowledgeIncident() {
  const api = useApi();
  return useEntryMutation(
    async (entryId) => (await api.post(`/v1/entries/${entryId}/acknowledge`)).data,
  );
}
