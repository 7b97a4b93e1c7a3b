import { Notice } from '../../components';
import { useAuthentication } from '../../context/AuthenticationContext';
import { useIsOnline } from '../../hooks/useIsOnline';

export function OfflineBanner() {
  const { isEntitled } = useAuthentication();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  const message = isEntitled ? 'Offline. Edits will be sent later.' : 'Offline';
  return <Notice isAlert tone="neutral" icon="cloud-off" message={message} />;
}
