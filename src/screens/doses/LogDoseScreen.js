import { useNavigation } from '@react-navigation/native';
import { isAfter } from 'date-fns/isAfter';
import { useState } from 'react';

import { Button, Card, EmptyState, Header, ListRow, Notice, Screen, Text } from '../../components';
import { DOSE_FLAG_LABELS } from '../../constants/sharing';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useCreateDose } from '../../hooks/useDoses';
import { useGuide } from '../../hooks/useGuide';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveStatus } from '../../hooks/useLiveStatus';
import { useTimeContext } from '../../hooks/useTimeContext';
import { describeLastDose, findDoseStatus, getDoseWarning } from '../../utils/dose';
import { describeMedicine } from '../../utils/medicine';
import { closeScreen } from '../../utils/navigation';
import { joinDetails } from '../../utils/text';
import { formatDayAndTime } from '../../utils/time';
import { InstantField } from '../share/InstantField';
import { StaleDosesNotice } from './StaleDosesNotice';

function DoseForm({ header, child, medicine }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { showToast, showError } = useToast();
  const isOnline = useIsOnline();
  const timeContext = useTimeContext();
  const liveQuery = useLiveStatus({ isWatched: true });
  const doseStatuses = liveQuery.data?.doseStatuses;
  const creation = useCreateDose();
  // Null is "now", which the server's clock supplies.
  const [givenAt, setGivenAt] = useState(null);

  const { now, timeZone } = timeContext;
  const doseKey = { childId: child.id, medicineId: medicine.id };
  const doseStatus = findDoseStatus(doseStatuses ?? [], doseKey);
  // The refetch that follows a save would otherwise warn about the dose that was just logged.
  const warning =
    !(creation.isPending || creation.isSuccess) &&
    getDoseWarning({ medicine, doseStatus, givenAt: givenAt ?? now }, timeContext);

  function handleLogged(dose) {
    haptics.succeed();
    closeScreen(navigation);
    showToast(joinDetails(['Dose logged', DOSE_FLAG_LABELS[dose.flag]]));
  }

  function handleError(error) {
    showError({ ...error, message: `The dose isn’t logged yet. ${error.message}` }, logDose);
  }

  function logDose() {
    // Unlike the callbacks of `mutate`, the promise also settles after the screen has closed.
    creation
      .mutateAsync({ ...doseKey, givenAt: givenAt?.toISOString() })
      .then(handleLogged, handleError);
  }

  const submitLabel = warning ? 'Log it anyway' : 'Log dose';
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={isOnline ? submitLabel : 'Connect to log a dose'}
          isDisabled={!isOnline}
          isLoading={creation.isPending}
          onPress={logDose}
        />
      }
    >
      <Card variant="list">
        <ListRow
          title={`${medicine.name} · ${child.name}`}
          detail={describeMedicine(medicine)}
          icon="medication"
          tone="pink"
        />
        {doseStatuses && (
          <ListRow title={describeLastDose(doseStatus, timeContext)} icon="history" tone="blue" />
        )}
        <StaleDosesNotice liveQuery={liveQuery} timeContext={timeContext} />
      </Card>
      <Card>
        <InstantField
          label="When was it given?"
          value={givenAt ? formatDayAndTime(givenAt, timeContext) : 'Just now'}
          picker={{ mode: 'datetime', value: givenAt ?? now, maximumDate: now, timeZone }}
          onPick={(time) => setGivenAt(isAfter(time, now) ? null : new Date(time))}
        />
        {warning && <Notice icon="warning" {...warning} isAlert />}
        <Text variant="detail">Sitters see this time on {child.name}’s card.</Text>
      </Card>
    </Screen>
  );
}

export function LogDoseScreen({ navigation, route }) {
  const { childId, medicineId } = route.params;
  const child = useGuide().data?.children.find(({ id }) => id === childId);
  const medicine = child?.medicines.find(({ id }) => id === medicineId);
  const header = <Header title="Log a dose" onBack={navigation.goBack} />;

  if (!medicine) {
    return (
      <Screen header={header}>
        <EmptyState icon="medication" tone="neutral" message="This medicine is no longer listed." />
      </Screen>
    );
  }
  return <DoseForm header={header} child={child} medicine={medicine} />;
}
