import { useMutation } from '@tanstack/react-query';

import { useAuthentication } from '../context/AuthenticationContext';
import { ignoreError } from '../utils/ignoreError';

function useSignInRequest(path) {
  const { authentication } = useAuthentication();
  return useMutation({
    async mutationFn(body) {
      const response = await authentication.publicApi.post(path, body);
      await authentication.signIn(response.data);
    },
  });
}

export function useSignIn() {
  return useSignInRequest('/auth/login');
}

export function useSignUp() {
  return useSignInRequest('/auth/signup');
}

export function useConfirmPasswordReset() {
  return useSignInRequest('/auth/password-reset/confirm');
}

export function useRequestPasswordReset() {
  const { authentication } = useAuthentication();
  return useMutation({
    mutationFn: (body) => authentication.publicApi.post('/auth/password-reset', body),
  });
}

export function useSignOut() {
  const { authentication, account } = useAuthentication();
  return useMutation({
    mutationFn() {
      // Signing out must work without a connection. The token leaves the phone either way.
      account.api.post('/auth/logout').catch(ignoreError);
      return authentication.wipeAccount(account);
    },
  });
}
