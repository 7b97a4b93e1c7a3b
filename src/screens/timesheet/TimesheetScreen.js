import {
  Button,
  Card,
  EmptyState,
  Header,
  ListRow,
  ListScreen,
  QueryState,
} from '../../components';
import { useToast } from '../../context/ToastContext';
import { useGuide } from '../../hooks/useGuide';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useExportTimesheet, useTimesheet } from '../../hooks/useTimesheet';
import { findSitter } from '../../utils/shareLink';
import { describeUnpaidTotal } from '../../utils/timesheet';
import { CardSeparator } from '../share/CardSeparator';
import { WeekCard } from './WeekCard';

function ExportButton({ sitterId }) {
  const { showError } = useToast();
  const { mutate, isPending } = useExportTimesheet(sitterId);

  function exportTimesheet() {
    mutate(undefined, { onError: (error) => showError(error, exportTimesheet) });
  }
  return (
    <Button label="Export CSV" icon="ios-share" isLoading={isPending} onPress={exportTimesheet} />
  );
}

export function TimesheetScreen({ navigation, route }) {
  const { sitterId } = route.params;
  const guide = useGuide().data;
  const timesheetQuery = useTimesheet(sitterId);
  const timeContext = useTimeContext();
  const sitterName = (guide && findSitter(guide, sitterId)?.name) ?? 'your sitter';
  const weeks = timesheetQuery.data ?? [];
  const hasWeeks = weeks.length > 0;

  return (
    <ListScreen
      header={<Header title="Hours and pay" onBack={navigation.goBack} />}
      footer={hasWeeks && <ExportButton sitterId={sitterId} />}
      onRefresh={timesheetQuery.refetch}
      ListHeaderComponent={
        hasWeeks ? (
          <Card variant="list">
            <ListRow
              title={describeUnpaidTotal(weeks)}
              detail={`Sessions with ${sitterName}`}
              icon="payments"
              tone="green"
            />
          </Card>
        ) : null
      }
      data={weeks}
      keyExtractor={(week) => `${week.weekStart}.${week.currency}`}
      renderItem={({ item }) => <WeekCard week={item} timeContext={timeContext} />}
      ItemSeparatorComponent={CardSeparator}
      ListEmptyComponent={
        <QueryState query={timesheetQuery}>
          {() => (
            <EmptyState
              icon="payments"
              tone="green"
              title="No hours yet"
              message={`When a session with ${sitterName} ends, its hours and pay show up here.`}
              action={{
                label: `Share with ${sitterName}`,
                icon: 'send',
                onPress: () => navigation.navigate('ShareComposer', { sitterId }),
              }}
            />
          )}
        </QueryState>
      }
    />
  );
}
