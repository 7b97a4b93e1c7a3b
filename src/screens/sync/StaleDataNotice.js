import { Notice } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatTimestamp } from '../../utils/time';

/** Marks the cached data of a polled `query` while the phone is online and the server is not. */
export function StaleDataNotice({ query, timeContext }) {
  const isOnline = useIsOnline();

  if (!isOnline || !query.isRefetchError) {
    return null;
  }
  return (
    <Notice
      icon="sync-problem"
      message={`Can’t get updates right now. Last updated ${formatTimestamp(query.dataUpdatedAt, timeContext)}.`}
      action={{ label: 'Retry', onPress: () => query.refetch() }}
    />
  );
}
