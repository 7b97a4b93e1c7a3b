import { ActionDialog } from '../../components/ActionDialog';
import { useToast } from '../../context/ToastContext';
import { useRevokeShareLink } from '../../hooks/useShareLinks';

export function RevokeLinkDialog({ link, title, onClose }) {
  const { showToast } = useToast();
  const { mutateAsync: revokeLink } = useRevokeShareLink();

  async function handleConfirm() {
    await revokeLink(link.id);
    onClose();
    showToast('Link revoked');
  }

  return (
    <ActionDialog
      title="Revoke this link?"
      message={`“${title}” stops working right away, even where it’s already open. This can’t be undone.`}
      confirmLabel="Revoke link"
      isDestructive
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
