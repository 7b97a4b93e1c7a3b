import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, QueryState, Skeleton, useAnnouncement } from '../../components';
import { spacing } from '../../constants/theme';
import { useLogEntries } from '../../hooks/useLogEntries';
import { describePresence, getSubjectNames } from '../../utils/careSession';
import { getEntryTitle } from '../../utils/logEntry';
import { joinDetails } from '../../utils/text';
import { StaleDataNotice } from '../sync/StaleDataNotice';
import { NoteComposer } from './NoteComposer';
import { SessionActions } from './SessionActions';
import { SessionHeaderCard } from './SessionHeaderCard';
import { useEntryRows } from './useEntryRows';

// Keeps the note field and further sessions within reach. The session's own screen lists the rest.
const VISIBLE_ENTRY_COUNT = 12;

/** Speaks the sitter's latest entry, unless it was already there when the session appeared. */
function useEntryAnnouncement({ lastEntry }) {
  const isFocused = useIsFocused();
  const [initialEntryId] = useState(lastEntry?.id);
  const isNew = lastEntry?.author === 'sitter' && lastEntry.id !== initialEntryId;
  useAnnouncement(isFocused && isNew && `Logged: ${getEntryTitle(lastEntry)}`);
}

/**
 * `isOneOfSeveral` adds the children's names, to tell simultaneous sessions apart.
 * `isStatusStale` means that the screen already shows a stale-data notice.
 */
export function LiveSession({ session, guide, timeContext, isOneOfSeveral, isStatusStale }) {
  const navigation = useNavigation();
  const entriesQuery = useLogEntries(session, { isSubscribed: useIsFocused() });
  const { renderEntry, retractDialog } = useEntryRows(timeContext);
  useEntryAnnouncement(session);
  const detail = joinDetails([
    isOneOfSeveral && getSubjectNames(session),
    describePresence(session, timeContext),
  ]);

  return (
    <View style={styles.session}>
      <SessionHeaderCard session={session} guide={guide} detail={detail} timeContext={timeContext}>
        <SessionActions session={session} guide={guide} />
      </SessionHeaderCard>
      {!isStatusStale && <StaleDataNotice query={entriesQuery} timeContext={timeContext} />}
      <QueryState query={entriesQuery} skeleton={<Skeleton rowCount={1} />}>
        {(entries) => (
          <Card variant="list">
            {entries.slice(0, VISIBLE_ENTRY_COUNT).map(renderEntry)}
            {entries.length === 0 && (
              <ListRow
                title="Nothing logged yet"
                detail="Meals, naps and medicine show up here as they happen."
                icon="timeline"
                tone="neutral"
              />
            )}
            {entries.length > VISIBLE_ENTRY_COUNT && (
              <ListRow
                title={`See all ${entries.length.toLocaleString()} entries`}
                onPress={() => navigation.navigate('SessionHistory', { sessionId: session.id })}
              />
            )}
          </Card>
        )}
      </QueryState>
      <NoteComposer session={session} />
      {retractDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  session: { gap: spacing.md },
});
