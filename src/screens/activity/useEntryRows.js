import { useState } from 'react';

import { ActionDialog } from '../../components/ActionDialog';
import { useLiveStatus } from '../../hooks/useLiveStatus';
import { useRetractLogEntry } from '../../hooks/useLogEntries';
import { EntryRow } from './EntryRow';

function RetractEntryDialog({ entry, onClose }) {
  const { mutateAsync: retractEntry } = useRetractLogEntry();

  async function handleConfirm() {
    await retractEntry(entry.id);
    onClose();
  }

  return (
    <ActionDialog
      title="Take this back?"
      message={`“${entry.dose?.medicineName ?? entry.text}” stays in the log, crossed out.`}
      confirmLabel="Take it back"
      isDestructive
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}

/** Returns `renderEntry(entry)` and the dialog that its rows open. */
export function useEntryRows(timeContext) {
  const doseStatuses = useLiveStatus().data?.doseStatuses ?? [];
  const [entryToRetract, setEntryToRetract] = useState(null);

  const renderEntry = (entry) => (
    <EntryRow
      key={entry.id}
      entry={entry}
      doseStatus={doseStatuses.find((status) => status.lastDose.id === entry.dose?.id)}
      timeContext={timeContext}
      onRetract={setEntryToRetract}
    />
  );
  const retractDialog = entryToRetract && (
    <RetractEntryDialog entry={entryToRetract} onClose={() => setEntryToRetract(null)} />
  );
  return { renderEntry, retractDialog };
}
