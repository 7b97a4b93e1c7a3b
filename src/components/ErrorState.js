import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

export function ErrorState({
  title = 'That didn’t load',
  message = 'Check your connection and try again.',
  onRetry,
}) {
  useAnnouncement(title);
  return (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}
