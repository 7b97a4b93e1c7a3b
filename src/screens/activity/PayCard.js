import { useState } from 'react';

import { Button, Card, ListRow, SwitchRow } from '../../components';
import { formatMoney } from '../../utils/money';
import { formatDuration } from '../../utils/time';
import { CorrectHoursDialog } from './CorrectHoursDialog';
import { useSessionChange } from './useSessionChange';

function getPayTexts({ pay, hourlyRate, currency, sitterId }) {
  if (pay !== null) {
    return {
      title: formatMoney(pay, currency),
      detail: `At ${formatMoney(hourlyRate, currency)} an hour`,
    };
  }
  return {
    title: 'No pay to show',
    detail: sitterId ? 'This sitter had no hourly rate then' : 'Name the sitter to use their rate',
  };
}

export function PayCard({ session }) {
  const { changeSession, pendingUpdate } = useSessionChange(session.id);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const isCorrected = session.correctedMinutes !== null;

  return (
    <>
      <Card title="Hours and pay" variant="list">
        <ListRow
          title={formatDuration(session.workedMinutes)}
          detail={isCorrected ? 'Corrected by you' : 'From arrival to the end'}
          icon="schedule"
          tone="blue"
          actions={
            <Button
              variant="text"
              label="Correct"
              aria-label="Correct the hours"
              onPress={() => setIsCorrecting(true)}
            />
          }
        />
        {isCorrected && (
          <Button
            variant="text"
            label="Use the recorded hours"
            onPress={() => changeSession({ correctedMinutes: null })}
          />
        )}
        <ListRow {...getPayTexts(session)} icon="payments" tone="green" />
        <SwitchRow
          title="Paid"
          icon="task-alt"
          tone="teal"
          isChecked={pendingUpdate?.isPaid ?? session.isPaid}
          onChange={(isPaid) => changeSession({ isPaid })}
        />
      </Card>
      {isCorrecting && (
        <CorrectHoursDialog session={session} onClose={() => setIsCorrecting(false)} />
      )}
    </>
  );
}
