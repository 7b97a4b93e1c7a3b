import { AccessibilityInfo } from 'react-native';

import { IconButton } from '../../components';
import { useToast } from '../../context/ToastContext';
import { useRecordActions } from '../../hooks/useRecordActions';

/** Buttons, unlike dragging, also work with a screen reader. */
export function ReorderButtons({ resource, records, index }) {
  const { updateRecord } = useRecordActions(resource);
  const { showError } = useToast();
  const record = records[index];

  async function moveRecord(targetIndex) {
    const orderedRecords = records.filter((other) => other !== record);
    orderedRecords.splice(targetIndex, 0, record);
    // Renumbering the whole list also separates records that share an `order`.
    const updates = orderedRecords.map(
      (other, order) => other.order !== order && updateRecord(other, { order }),
    );
    try {
      await Promise.all(updates);
      AccessibilityInfo.announceForAccessibility(
        `${record.name} is now ${targetIndex + 1} of ${records.length}`,
      );
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <IconButton
        icon="arrow-upward"
        aria-label={`Move ${record.name} up`}
        isDisabled={index === 0}
        onPress={() => moveRecord(index - 1)}
      />
      <IconButton
        icon="arrow-downward"
        aria-label={`Move ${record.name} down`}
        isDisabled={index === records.length - 1}
        onPress={() => moveRecord(index + 1)}
      />
    </>
  );
}
