import { Button } from '../../components';
import { useAuthentication } from '../../context/AuthenticationContext';
import { useToast } from '../../context/ToastContext';
import { useRestorePurchase } from '../../hooks/useBilling';

export function RestoreButton() {
  const { user } = useAuthentication();
  const { showToast, showError } = useToast();
  const { mutate, isPending } = useRestorePurchase();

  function reportResult(isEntitled) {
    if (!isEntitled) {
      showToast(`We found no active subscription for ${user.email}.`);
    }
  }

  function restorePurchase() {
    mutate(undefined, {
      onSuccess: reportResult,
      onError: (error) => showError(error, restorePurchase),
    });
  }

  return <Button variant="text" label="Restore" isLoading={isPending} onPress={restorePurchase} />;
}
