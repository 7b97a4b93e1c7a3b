import { useToast } from '../../context/ToastContext';
import { useUpdateCareSession } from '../../hooks/useCareSessions';

/** A one-tap update of a session. `pendingUpdate` lets its control move before the response. */
export function useSessionChange(sessionId) {
  const { showError } = useToast();
  const { mutateAsync, isPending, variables } = useUpdateCareSession(sessionId);

  function changeSession(update) {
    mutateAsync(update).catch((error) => showError(error, () => changeSession(update)));
  }
  return { changeSession, pendingUpdate: isPending ? variables : undefined };
}
