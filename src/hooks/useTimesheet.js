import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { sharingQueryKeys } from './sharingQueryKeys';
import { useApi } from './useApi';

/** `data` holds the sitter's weeks, newest first. */
export function useTimesheet(sitterId) {
  const api = useApi();
  return useQuery({
    queryKey: sharingQueryKeys.getTimesheet(sitterId),
    queryFn: async () => (await api.get(`/v1/sitters/${sitterId}/timesheet`)).data.weeks,
    staleTime: 0,
    meta: { isHistory: true },
  });
}

export function useExportTimesheet(sitterId) {
  const api = useApi();
  const { shareFile } = useServices();
  return useMutation({
    mutationFn: async () => {
      const { data } = await api.get(`/v1/sitters/${sitterId}/timesheet.csv`);
      await shareFile({ fileName: 'backsoon-timesheet.csv', mimeType: 'text/csv', content: data });
    },
  });
}
