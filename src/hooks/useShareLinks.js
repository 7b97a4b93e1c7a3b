import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { POLL_INTERVAL_MS } from '../constants/sharing';
import { invalidateQueryKeys, SESSION_DEPENDENT_KEYS, sharingQueryKeys } from './sharingQueryKeys';
import { useApi } from './useApi';
import { useRequestId } from './useRequestId';

/** Every active link and the newest inactive ones, newest first. Polled while `isWatched`. */
export function useShareLinks({ isWatched = false } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: sharingQueryKeys.shareLinks,
    queryFn: async () => (await api.get('/v1/share-links')).data.items,
    refetchInterval: isWatched && POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    meta: { isSilent: true },
  });
}

function upsertLink(links, link) {
  return links.some(({ id }) => id === link.id)
    ? links.map((existingLink) => (existingLink.id === link.id ? link : existingLink))
    : [link, ...links];
}

/** The cache changes only after the server has confirmed: a revoke is never shown early. */
function useLinkMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (link) => {
      queryClient.setQueryData(sharingQueryKeys.shareLinks, (links = []) =>
        upsertLink(links, link),
      );
      invalidateQueryKeys(queryClient, SESSION_DEPENDENT_KEYS);
    },
  });
}

export function useCreateShareLink() {
  const api = useApi();
  const sendWithId = useRequestId();
  return useLinkMutation((input) => sendWithId(input, (body) => api.post('/v1/share-links', body)));
}

export function useUpdateShareLink() {
  const api = useApi();
  return useLinkMutation(
    async ({ linkId, update }) => (await api.put(`/v1/share-links/${linkId}`, update)).data,
  );
}

export function useRevokeShareLink() {
  const api = useApi();
  return useLinkMutation(
    async (linkId) => (await api.post(`/v1/share-links/${linkId}/revoke`)).data,
  );
}

export function useUnlockShareLink() {
  const api = useApi();
  return useLinkMutation(
    async (linkId) => (await api.post(`/v1/share-links/${linkId}/unlock`)).data,
  );
}
