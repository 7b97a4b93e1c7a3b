import { Notice } from '../../components';
import { useAuthentication } from '../../context/AuthenticationContext';
import { useIsOnline } from '../../hooks/useIsOnline';

export function OfflineBanner() {
  const { isEntitled } = useAuthentication();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  const message = isEntitled ? 'Offline. Edits are sent when you reconnect.' : 'Offline';
  return <Notice isAlert tone="neutral" icon="cloud-off" message={message} />;
}
