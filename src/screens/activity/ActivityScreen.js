import { useIsFocused } from '@react-navigation/native';

import {
  EmptyState,
  ErrorState,
  IconButton,
  ListScreen,
  QueryState,
  SectionTitle,
  Skeleton,
  TabHeader,
} from '../../components';
import { usePastSessions } from '../../hooks/useCareSessions';
import { useGuide } from '../../hooks/useGuide';
import { useLiveStatus } from '../../hooks/useLiveStatus';
import { useTimeContext } from '../../hooks/useTimeContext';
import { StaleDataNotice } from '../sync/StaleDataNotice';
import { LiveSession } from './LiveSession';
import { PastSessionRow } from './PastSessionRow';
import { UnsentNotes } from './UnsentNotes';

function NextPageState({ pastQuery }) {
  if (pastQuery.isFetchNextPageError) {
    return <ErrorState onRetry={pastQuery.fetchNextPage} />;
  }
  return pastQuery.isFetchingNextPage && <Skeleton rowCount={1} />;
}

export function ActivityScreen({ navigation }) {
  const isFocused = useIsFocused();
  const guideQuery = useGuide();
  const liveQuery = useLiveStatus({ isWatched: isFocused });
  const pastQuery = usePastSessions({ isSubscribed: isFocused });
  const timeContext = useTimeContext();

  const guide = guideQuery.data;
  const liveSessions = (guide && liveQuery.data?.liveSessions) ?? [];
  const pastSessions = pastQuery.data ?? [];
  const missingQuery = [guideQuery, liveQuery, pastQuery].find((query) => !query.data);
  const isEmpty = !missingQuery && liveSessions.length === 0 && pastSessions.length === 0;
  const hasMedicines = guide?.children.some((child) => child.medicines?.length > 0);

  function loadNextPage() {
    if (pastQuery.hasNextPage && !pastQuery.isFetchNextPageError) {
      pastQuery.fetchNextPage({ cancelRefetch: false });
    }
  }

  const medicinesButton = (
    <IconButton
      variant="surface"
      icon="medication"
      aria-label="Medicines"
      onPress={() => navigation.navigate('Medicines')}
    />
  );
  return (
    <ListScreen
      header={<TabHeader title="Activity" right={hasMedicines && medicinesButton} />}
      onRefresh={() => Promise.all([liveQuery.refetch(), pastQuery.refetch()])}
      ListHeaderComponent={
        <>
          <StaleDataNotice query={liveQuery} timeContext={timeContext} />
          {liveQuery.data && <UnsentNotes liveSessions={liveQuery.data.liveSessions} />}
          {liveSessions.map((session) => (
            <LiveSession
              key={session.id}
              session={session}
              guide={guide}
              timeContext={timeContext}
              isOneOfSeveral={liveSessions.length > 1}
              isStatusStale={liveQuery.isRefetchError}
            />
          ))}
          {missingQuery && <QueryState query={missingQuery} />}
          {isEmpty && (
            <EmptyState
              icon="timeline"
              tone="purple"
              title="No sessions yet."
              message="Share a link, and your sitter’s meals, naps and notes show up here as they happen."
              action={{
                label: 'Share with a sitter',
                icon: 'send',
                onPress: () => navigation.navigate('ShareComposer'),
              }}
            />
          )}
          {pastSessions.length > 0 && <SectionTitle>Past sessions</SectionTitle>}
        </>
      }
      data={pastSessions}
      renderItem={({ item, index }) => (
        <PastSessionRow
          session={item}
          timeContext={timeContext}
          isFirst={index === 0}
          isLast={index === pastSessions.length - 1}
        />
      )}
      onEndReached={loadNextPage}
      ListFooterComponent={<NextPageState pastQuery={pastQuery} />}
      // Android would detach the note field, and drop its focus, while the keyboard scrolls it.
      removeClippedSubviews={false}
    />
  );
}
