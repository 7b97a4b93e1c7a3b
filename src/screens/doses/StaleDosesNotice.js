import { StyleSheet } from 'react-native';

import { Text } from '../../components';
import { IDLE_POLL_INTERVAL_MS } from '../../constants/sharing';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';

const MAXIMUM_AGE_MS = 2 * IDLE_POLL_INTERVAL_MS;

/** Also shown while the first poll after a restart or a long pause has not answered. */
export function StaleDosesNotice({ liveQuery, timeContext }) {
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, isError } = liveQuery;
  const isOutdated = data && timeContext.now - data.clockOffsetMs - dataUpdatedAt > MAXIMUM_AGE_MS;

  if (isOnline && !isError && !isOutdated) {
    return null;
  }
  return (
    <Text variant="label" tone="warning" style={styles.notice}>
      Without a connection, these times may be out of date.
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.md },
});
