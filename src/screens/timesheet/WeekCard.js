import { useNavigation } from '@react-navigation/native';

import { Card, Chip, ListRow } from '../../components';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { formatCalendarDate, formatDate, formatDateRange, formatDuration } from '../../utils/time';
import { useSessionChange } from '../activity/useSessionChange';

function TimesheetRow({ session, currency, timeContext }) {
  const navigation = useNavigation();
  const { changeSession, pendingUpdate } = useSessionChange(session.id);
  const isPaid = pendingUpdate?.isPaid ?? session.isPaid;

  return (
    <ListRow
      title={formatDateRange(session.startedAt, session.endedAt, timeContext)}
      detail={joinDetails([
        formatDuration(session.workedMinutes),
        session.pay === null ? 'No rate' : formatMoney(session.pay, currency),
      ])}
      hasChevron={false}
      onPress={() => navigation.navigate('SessionHistory', { sessionId: session.id })}
      actions={
        <Chip
          role="checkbox"
          aria-label={`Paid, ${formatDate(session.startedAt, timeContext)}`}
          label="Paid"
          icon={isPaid ? 'check-circle' : 'radio-button-unchecked'}
          isSelected={isPaid}
          onPress={() => changeSession({ isPaid: !isPaid })}
        />
      }
    />
  );
}

export function WeekCard({ week, timeContext }) {
  const { weekStart, workedMinutes, pay, currency, sessions } = week;
  return (
    <Card variant="list">
      <ListRow
        title={`Week of ${formatCalendarDate(weekStart, 'MMM d, yyyy')}`}
        detail={`Total: ${joinDetails([formatDuration(workedMinutes), pay > 0 && formatMoney(pay, currency)])}`}
        icon="date-range"
        tone="blue"
      />
      {sessions.map((session) => (
        <TimesheetRow
          key={session.id}
          session={session}
          currency={currency}
          timeContext={timeContext}
        />
      ))}
    </Card>
  );
}
