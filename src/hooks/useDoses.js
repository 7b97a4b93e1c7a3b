import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateQueryKeys, sharingQueryKeys } from './sharingQueryKeys';
import { useApi } from './useApi';
import { useRequestId } from './useRequestId';

function useDoseMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      invalidateQueryKeys(queryClient, [sharingQueryKeys.liveStatus, sharingQueryKeys.logEntries]),
  });
}

export function useCreateDose() {
  const api = useApi();
  const sendWithId = useRequestId();
  return useDoseMutation((input) => sendWithId(input, (body) => api.post('/v1/doses', body)));
}

export function useRetractDose() {
  const api = useApi();
  return useDoseMutation((doseId) => api.post(`/v1/doses/${doseId}/retract`));
}
