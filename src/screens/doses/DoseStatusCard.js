import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Card, ListRow, Row } from '../../components';
import { ActionDialog } from '../../components/ActionDialog';
import { DOSE_FLAG_LABELS } from '../../constants/sharing';
import { spacing } from '../../constants/theme';
import { useRetractDose } from '../../hooks/useDoses';
import { useGuide } from '../../hooks/useGuide';
import { useLiveStatus } from '../../hooks/useLiveStatus';
import { useTimeContext } from '../../hooks/useTimeContext';
import { describeLastDose, describeNextDose, findDoseStatus } from '../../utils/dose';
import { formatTimestamp } from '../../utils/time';
import { StaleDosesNotice } from './StaleDosesNotice';

function RetractDoseDialog({ dose, timeContext, onClose }) {
  const { mutateAsync: retractDose } = useRetractDose();

  async function handleConfirm() {
    await retractDose(dose.id);
    onClose();
  }

  return (
    <ActionDialog
      title="Take this dose back?"
      message={`${dose.medicineName}, ${formatTimestamp(dose.givenAt, timeContext)}, will no longer count. Do this only if it wasn’t given.`}
      confirmLabel="Take it back"
      isDestructive
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

function MedicineStatus({ childId, medicine, doseStatuses, timeContext }) {
  const navigation = useNavigation();
  const [doseToRetract, setDoseToRetract] = useState(null);
  const doseKey = { childId, medicineId: medicine.id };
  const doseStatus = findDoseStatus(doseStatuses ?? [], doseKey);
  const lastDose = doseStatus?.lastDose;
  const warnings = [describeNextDose(doseStatus, timeContext), DOSE_FLAG_LABELS[lastDose?.flag]];

  return (
    <View role="group" aria-label={medicine.name} style={styles.medicine}>
      <ListRow
        title={medicine.name}
        detail={
          doseStatuses ? describeLastDose(doseStatus, timeContext) : 'Doses aren’t loaded yet'
        }
        icon="medication"
        tone="pink"
      >
        <Row gap={spacing.xs} isWrapping>
          {warnings.filter(Boolean).map((label) => (
            <View key={label} style={styles.badge}>
              <Badge label={label} tone="warning" />
            </View>
          ))}
        </Row>
      </ListRow>
      <Row isWrapping>
        <Button
          variant="tonal"
          isCompact
          label="Log a dose"
          style={styles.logButton}
          onPress={() => navigation.navigate('LogDose', doseKey)}
        />
        {lastDose?.author === 'parent' && (
          <Button
            variant="text"
            label="Undo last dose"
            onPress={() => setDoseToRetract(lastDose)}
          />
        )}
      </Row>
      {doseToRetract && (
        <RetractDoseDialog
          dose={doseToRetract}
          timeContext={timeContext}
          onClose={() => setDoseToRetract(null)}
        />
      )}
    </View>
  );
}

/** The last and the next dose of each of a child's medicines, across all links and sessions. */
export function DoseStatusCard({ childId, title = 'Doses' }) {
  const child = useGuide().data?.children.find(({ id }) => id === childId);
  const liveQuery = useLiveStatus();
  const timeContext = useTimeContext();

  if (!child?.medicines?.length) {
    return null;
  }
  return (
    <Card title={title} variant="list">
      {child.medicines.map((medicine) => (
        <MedicineStatus
          key={medicine.id}
          childId={childId}
          medicine={medicine}
          doseStatuses={liveQuery.data?.doseStatuses}
          timeContext={timeContext}
        />
      ))}
      <StaleDosesNotice liveQuery={liveQuery} timeContext={timeContext} />
    </Card>
  );
}

const styles = StyleSheet.create({
  medicine: { paddingBottom: spacing.md },
  badge: { maxWidth: '100%', paddingTop: spacing.xs },
  logButton: { flexGrow: 1 },
});
