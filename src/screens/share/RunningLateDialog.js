import { useState } from 'react';

import { Notice, SegmentedControl } from '../../components';
import { ActionDialog } from '../../components/ActionDialog';
import { useToast } from '../../context/ToastContext';
import { useUpdateShareLink } from '../../hooks/useShareLinks';
import { useTimeContext } from '../../hooks/useTimeContext';
import { createRunningLateUpdate, getDelayedReturn } from '../../utils/linkDuration';
import { formatDayAndTime, formatDuration } from '../../utils/time';

const DELAY_OPTIONS = [15, 30, 60, 120, 180].map((minutes) => ({
  value: minutes,
  label: formatDuration(minutes),
}));

/** Moves the return time and, for a temporary link, its expiry in one request. */
export function RunningLateDialog({ link, onClose }) {
  const { showToast } = useToast();
  const timeContext = useTimeContext();
  const { mutateAsync: updateLink } = useUpdateShareLink();
  const [delayMinutes, setDelayMinutes] = useState(30);

  const expectedReturn = getDelayedReturn(link, delayMinutes, timeContext.now);
  const update = createRunningLateUpdate(link, expectedReturn);

  async function handleConfirm() {
    await updateLink({ linkId: link.id, update });
    onClose();
    showToast('The card shows your new time');
  }

  return (
    <ActionDialog
      title="Running late"
      message={link.expectedReturn ? 'How much later will you be?' : 'How long until you’re back?'}
      confirmLabel="Update the card"
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <SegmentedControl
        aria-label="Delay"
        options={DELAY_OPTIONS}
        value={delayMinutes}
        onChange={setDelayMinutes}
      />
      <Notice
        tone="blue"
        icon="schedule"
        title={`Back ${formatDayAndTime(expectedReturn, timeContext)}`}
        message={
          update.expiresAt &&
          `The link works until ${formatDayAndTime(update.expiresAt, timeContext)}`
        }
      />
    </ActionDialog>
  );
}
