import { ConfirmDialog } from '../../components';
import { useToast } from '../../context/ToastContext';
import { useSignOut } from '../../hooks/useAuthenticationActions';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatCount } from '../../utils/text';
import { EditSummary } from '../sync/EditSummary';

export function SignOutDialog({ isVisible, onCancel }) {
  const { showError } = useToast();
  const { unsentEdits, unsentCount } = useSyncStatus();
  const signOut = useSignOut();

  const wording =
    unsentCount > 0
      ? {
          title: `Lose ${formatCount(unsentCount, 'unsent edit')}?`,
          message: 'Signing out deletes what hasn’t reached your sitter’s card yet.',
          confirmLabel: 'Discard and sign out',
          isDestructive: true,
        }
      : {
          title: 'Sign out?',
          message:
            'Your guide stays in your account and your links keep working. Forms you haven’t saved are cleared.',
          confirmLabel: 'Sign out',
        };

  return (
    <ConfirmDialog
      {...wording}
      isVisible={isVisible}
      cancelLabel="Stay signed in"
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate(undefined, { onError: (error) => showError(error) })}
      onCancel={onCancel}
    >
      {unsentEdits.map((edit) => (
        <EditSummary key={edit.id} edit={edit} />
      ))}
    </ConfirmDialog>
  );
}
