import { Button, Notice } from '../../components';
import { useAuthentication } from '../../context/AuthenticationContext';
import { useToast } from '../../context/ToastContext';
import { useRestorePurchase } from '../../hooks/useBilling';

export function RestoreButton() {
  const { user } = useAuthentication();
  const { showError } = useToast();
  const { mutate, isPending, data: isEntitled } = useRestorePurchase();

  function restorePurchase() {
    mutate(undefined, { onError: (error) => showError(error, restorePurchase) });
  }

  return (
    <>
      {isEntitled === false && (
        <Notice
          isAlert
          icon="info-outline"
          message={`We found no active subscription for ${user.email}.`}
        />
      )}
      <Button variant="text" label="Restore" isLoading={isPending} onPress={restorePurchase} />
    </>
  );
}
