import { ActionDialog } from '../../components/ActionDialog';
import { useToast } from '../../context/ToastContext';
import { useEndCareSession } from '../../hooks/useCareSessions';

export function EndSessionDialog({ sessionId, sitterName, onClose }) {
  const { showToast } = useToast();
  const { mutateAsync: endSession } = useEndCareSession();

  async function handleConfirm() {
    await endSession(sessionId);
    onClose();
    showToast('Session ended');
  }

  return (
    <ActionDialog
      title={sitterName ? `End ${sitterName}’s session?` : 'End this session?'}
      message="Its log moves to Past sessions. The link keeps working, and opening it again starts a new session."
      confirmLabel="End session"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
