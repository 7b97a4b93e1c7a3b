import { useMemo } from 'react';

import {
  Avatar,
  Card,
  CardSegment,
  Header,
  ListRow,
  ListScreen,
  LiveBadge,
  QueryState,
  Screen,
  SectionTitle,
  Text,
} from '../../components';
import { getAvatarTone } from '../../constants/theme';
import { useCareSession } from '../../hooks/useCareSessions';
import { useGuide } from '../../hooks/useGuide';
import { useLogEntries } from '../../hooks/useLogEntries';
import { useTimeContext } from '../../hooks/useTimeContext';
import { describePresence, getArrivalTime } from '../../utils/careSession';
import { summarizeEntries } from '../../utils/logEntry';
import { formatInterval, formatTimestamp } from '../../utils/time';
import { StaleDataNotice } from '../sync/StaleDataNotice';
import { PayCard } from './PayCard';
import { SessionActions } from './SessionActions';
import { SessionHeaderCard } from './SessionHeaderCard';
import { useEntryRows } from './useEntryRows';

function SummaryCard({ subjects, entries }) {
  const rows = useMemo(() => summarizeEntries(subjects, entries), [subjects, entries]);

  if (rows.length === 0) {
    return null;
  }
  return (
    <Card title="Summary" variant="list">
      {rows.map(({ id, name, text }, index) => (
        <ListRow
          key={id}
          title={name}
          detail={text}
          left={<Avatar name={name} tone={getAvatarTone(index)} size={40} />}
        />
      ))}
    </Card>
  );
}

function OutingDetailsCard({ session, timeContext }) {
  const { parentLocation, venuePhone, expectedReturn, note } = session;
  const lines = [
    parentLocation,
    venuePhone,
    expectedReturn && `Back by ${formatTimestamp(expectedReturn, timeContext)}`,
  ];
  const details = lines.filter(Boolean).join('\n');

  if (!details && !note) {
    return null;
  }
  return (
    <Card title="Your outing">
      {details ? <Text>{details}</Text> : null}
      {note ? <Text color="textSecondary">{note}</Text> : null}
    </Card>
  );
}

function SessionHistory({ header, session, guide }) {
  const timeContext = useTimeContext();
  const entriesQuery = useLogEntries(session);
  const { renderEntry, retractDialog } = useEntryRows(timeContext);
  const entries = entriesQuery.data ?? [];
  const detail = session.endedAt
    ? formatInterval(getArrivalTime(session) ?? session.startedAt, session.endedAt, timeContext)
    : describePresence(session, timeContext);

  return (
    <ListScreen
      header={header}
      onRefresh={entriesQuery.refetch}
      ListHeaderComponent={
        <>
          <StaleDataNotice query={entriesQuery} timeContext={timeContext} />
          <SessionHeaderCard
            session={session}
            guide={guide}
            detail={detail}
            timeContext={timeContext}
          >
            <SessionActions session={session} guide={guide} />
          </SessionHeaderCard>
          {entriesQuery.data && <SummaryCard subjects={session.subjects} entries={entries} />}
          {session.endedAt && <PayCard session={session} />}
          <OutingDetailsCard session={session} timeContext={timeContext} />
          <SectionTitle>Log</SectionTitle>
          {retractDialog}
        </>
      }
      data={entries}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          {renderEntry(item)}
        </CardSegment>
      )}
      ListEmptyComponent={
        <QueryState query={entriesQuery}>
          {() => (
            <Card variant="list">
              <ListRow title="Nothing was logged" icon="timeline" tone="neutral" />
            </Card>
          )}
        </QueryState>
      }
    />
  );
}

export function SessionHistoryScreen({ navigation, route }) {
  const guideQuery = useGuide();
  const sessionQuery = useCareSession(route.params.sessionId);
  const session = sessionQuery.data;
  const header = (
    <Header
      title="Session"
      onBack={navigation.goBack}
      right={session?.state === 'live' && <LiveBadge />}
    />
  );

  if (!session || !guideQuery.data) {
    return (
      <Screen header={header}>
        <QueryState query={session ? guideQuery : sessionQuery} />
      </Screen>
    );
  }
  return <SessionHistory header={header} session={session} guide={guideQuery.data} />;
}
