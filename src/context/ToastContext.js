import { createContext, useCallback, useContext, useMemo, useState } from 'react';

import { Toast } from '../components';

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [{ toast }, setState] = useState({ toast: null, toastCount: 0 });
  const dismissToast = useCallback(() => setState((state) => ({ ...state, toast: null })), []);

  const actions = useMemo(() => {
    function showToast(message, action) {
      setState(({ toastCount }) => ({
        toast: { id: toastCount, message, action },
        toastCount: toastCount + 1,
      }));
    }

    function showError(error, onRetry) {
      const canRetry = onRetry && error.isRetryable !== false;
      showToast(error.message, canRetry ? { label: 'Retry', onPress: () => onRetry() } : undefined);
    }

    return { showToast, showError };
  }, []);

  return (
    <ToastContext value={actions}>
      {children}
      <Toast toast={toast} onDismiss={dismissToast} />
    </ToastContext>
  );
}

/** Returns the stable functions `showToast(message, action)` and `showError(error, onRetry)`. */
export function useToast() {
  return useContext(ToastContext);
}
