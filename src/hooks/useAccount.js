import { useMutation } from '@tanstack/react-query';

import { useAuthentication } from '../context/AuthenticationContext';
import { useServices } from '../context/ServicesContext';
import { useApi } from './useApi';

// An export includes every photo and log entry.
const EXPORT_TIMEOUT_MS = 120_000;

export function useChangePassword() {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.put('/v1/account/password', body) });
}

export function useRequestEmailChange() {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.post('/v1/account/email-change', body) });
}

export function useConfirmEmailChange() {
  const { api, updateUser } = useAuthentication().account;
  return useMutation({
    mutationFn: (body) =>
      updateUser(async () => (await api.post('/v1/account/email-change/confirm', body)).data),
  });
}

export function useExportAccount() {
  const api = useApi();
  const { shareFile } = useServices();
  return useMutation({
    async mutationFn() {
      const { data } = await api.get('/v1/account/export', {
        timeout: EXPORT_TIMEOUT_MS,
      });
      await shareFile({
        fileName: 'backsoon-export.json',
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    },
  });
}

export function useDeleteAccount() {
  const { authentication, account } = useAuthentication();
  return useMutation({
    async mutationFn(body) {
      await account.api.delete('/account', { data: body });
      await authentication.wipeAccount(account);
    },
  });
}
