import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { Portal } from 'react-native-paper';

import { createAuthentication } from '../services/authentication';
import { createQueryClient } from '../services/queryClient';
import { createStore } from '../utils/createStore';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

const AuthenticationContext = createContext(null);

/** Renders nothing until the stored account is open, and mounts `children` anew per account. */
export function AuthenticationProvider({ children }) {
  const services = useServices();
  const { showError } = useToast();
  const [authentication] = useState(() =>
    createAuthentication(services, { onRetryableError: showError }),
  );
  const state = useSyncExternalStore(authentication.subscribe, authentication.getState);
  const [startError, setStartError] = useState(null);

  useEffect(() => {
    authentication.start().catch(setStartError);
    return () => {
      authentication.stop();
    };
  }, [authentication]);

  if (startError) {
    // The error boundary offers another start. Unreadable storage must not pass for a sign-out.
    throw startError;
  }
  if (!state) {
    return null;
  }
  return (
    <AccountScope key={state.account?.userId} authentication={authentication} {...state}>
      {children}
    </AccountScope>
  );
}

function AccountScope({ authentication, account, hasSessionExpired, children }) {
  const { queryClient, userStore } = useMemo(
    () => account ?? { queryClient: createQueryClient(), userStore: createStore(null) },
    [account],
  );
  const user = useSyncExternalStore(userStore.subscribe, userStore.getState);
  const value = useMemo(
    () => ({
      authentication,
      account,
      user,
      isEntitled: user?.isEntitled ?? false,
      hasSessionExpired,
    }),
    [authentication, account, user, hasSessionExpired],
  );

  return (
    <AuthenticationContext value={value}>
      <QueryClientProvider client={queryClient}>
        {/* Dialogs render in the nearest host, and so need one inside the providers. */}
        <Portal.Host>{children}</Portal.Host>
      </QueryClientProvider>
    </AuthenticationContext>
  );
}

/** Screens read `user`, `isEntitled` and `hasSessionExpired`. The rest is for hooks. */
export function useAuthentication() {
  return useContext(AuthenticationContext);
}
