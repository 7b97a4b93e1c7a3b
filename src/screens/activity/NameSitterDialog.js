import { useState } from 'react';

import { ActionDialog } from '../../components/ActionDialog';
import { useUpdateCareSession } from '../../hooks/useCareSessions';
import { SitterChips } from '../share/SitterChips';

/** Suggests the sitter whose name was given at check-in, if exactly one has that name. */
function findCheckedInSitterId({ checkInName }, sitters) {
  const normalizeName = (name) => name.trim().toLowerCase();
  const matches = sitters.filter(({ name }) => normalizeName(name) === normalizeName(checkInName));
  return matches.length === 1 ? matches[0].id : null;
}

export function NameSitterDialog({ session, sitters, onClose }) {
  const { mutateAsync: updateSession } = useUpdateCareSession(session.id);
  const [sitterId, setSitterId] = useState(
    session.sitterId ?? findCheckedInSitterId(session, sitters),
  );

  async function handleConfirm() {
    await updateSession({ sitterId });
    onClose();
  }

  return (
    <ActionDialog
      title={session.state === 'live' ? 'Who is sitting?' : 'Who was sitting?'}
      message={
        sitters.length > 0
          ? 'The hours go on their timesheet, at their current rate.'
          : 'Add your sitter in the Sitters tab first, to keep track of hours and pay.'
      }
      confirmLabel="Save"
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <SitterChips
        sitters={sitters}
        sitterId={sitterId}
        emptyLabel="Someone else"
        onChange={setSitterId}
      />
    </ActionDialog>
  );
}
