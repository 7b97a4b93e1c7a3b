import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useApi } from './useApi';

const PDF_FILE_NAMES = {
  emergencySheet: 'backsoon-emergency-sheet.pdf',
  fullGuide: 'backsoon-care-guide.pdf',
};

/** `documentType` is `card-preview` or `print`. */
async function renderDocument(api, documentType, request) {
  return (await api.post(`/v1/documents/${documentType}`, request)).data.html;
}

/** The HTML can hold door codes, so it is neither stored nor kept after its screen closes. */
export function useDocumentHtml(documentType, request) {
  const api = useApi();
  return useQuery({
    queryKey: ['documents', documentType, request],
    queryFn: () => renderDocument(api, documentType, request),
    gcTime: 0,
    meta: { isPersisted: false, isSilent: true },
  });
}

export function usePrintDocument() {
  const api = useApi();
  const { printHtml } = useServices();
  return useMutation({
    mutationFn: async ({ request, paperSize }) =>
      printHtml({ html: await renderDocument(api, 'print', request), paperSize }),
  });
}

export function useShareDocument() {
  const api = useApi();
  const { sharePdf } = useServices();
  return useMutation({
    mutationFn: async ({ request, paperSize }) =>
      sharePdf({
        fileName: PDF_FILE_NAMES[request.kind],
        html: await renderDocument(api, 'print', request),
        paperSize,
      }),
  });
}
