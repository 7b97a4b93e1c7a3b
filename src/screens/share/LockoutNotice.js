import { Notice } from '../../components';
import { useToast } from '../../context/ToastContext';
import { useUnlockShareLink } from '../../hooks/useShareLinks';
import { isLinkLocked } from '../../utils/shareLink';
import { formatCount } from '../../utils/text';
import { formatTimestamp } from '../../utils/time';

export function LockoutNotice({ link, timeContext }) {
  const { showError } = useToast();
  const unlocking = useUnlockShareLink();

  function unlockLink() {
    unlocking.mutate(link.id, { onError: (error) => showError(error, unlockLink) });
  }

  if (isLinkLocked(link, timeContext.now)) {
    return (
      <Notice
        tone="alert"
        icon="lock-clock"
        title={`Locked until ${formatTimestamp(link.lockedUntil, timeContext)}`}
        message="After five wrong PINs"
        action={{ label: 'Unlock', onPress: unlockLink, isLoading: unlocking.isPending }}
        isAlert
      />
    );
  }
  if (link.lockoutCount === 0) {
    return null;
  }
  return (
    <Notice
      icon="warning"
      message={`Wrong PINs locked this link ${formatCount(link.lockoutCount, 'time')}. If that wasn’t your sitter, revoke it.`}
    />
  );
}
