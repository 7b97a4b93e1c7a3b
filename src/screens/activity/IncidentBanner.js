import { useEffect, useState } from 'react';

import { Button, Text } from '../../components';
import { ActionDialog } from '../../components/ActionDialog';
import { useServices } from '../../context/ServicesContext';
import { useGuide } from '../../hooks/useGuide';
import { useLiveStatus } from '../../hooks/useLiveStatus';
import { useAcknowledgeIncident } from '../../hooks/useLogEntries';
import { useTimeContext } from '../../hooks/useTimeContext';
import { getEntryTitle, sortNewestFirst } from '../../utils/logEntry';
import { findSitter } from '../../utils/shareLink';
import { joinDetails } from '../../utils/text';
import { formatTimestamp } from '../../utils/time';
import { usePhoneActions } from '../sitters/usePhoneActions';
import { IncidentAlert } from './IncidentAlert';

function IncidentDialog({ incident, session, timeContext, onClose }) {
  const guide = useGuide().data;
  const getPhoneActions = usePhoneActions();
  const { mutateAsync: acknowledgeIncident } = useAcknowledgeIncident();
  const sitter = guide && findSitter(guide, session?.sitterId);

  async function handleConfirm() {
    await acknowledgeIncident(incident.id);
    onClose();
  }

  return (
    <ActionDialog
      title={getEntryTitle(incident)}
      message={joinDetails([
        incident.dose && 'Rescue medicine',
        session?.sitterName,
        formatTimestamp(incident.occurredAt, timeContext),
      ])}
      confirmLabel="Mark as seen"
      cancelLabel="Close"
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      {incident.text ? <Text selectable>{incident.text}</Text> : null}
      <Text variant="detail">Your sitter’s card will show that you’ve seen this.</Text>
      {sitter &&
        getPhoneActions(sitter).map((action) => (
          <Button key={action.label} variant="tonal" {...action} label={action['aria-label']} />
        ))}
    </ActionDialog>
  );
}

/** Stays until the server confirms that every incident is acknowledged. */
export function IncidentBanner() {
  const { haptics } = useServices();
  const { unacknowledgedIncidents: incidents = [], liveSessions = [] } = useLiveStatus().data ?? {};
  const timeContext = useTimeContext();
  // Held by id, so that a newer incident cannot replace the one being acknowledged.
  const [openIncidentId, setOpenIncidentId] = useState(null);

  const [incident] = sortNewestFirst(incidents);
  const openIncident = incidents.find(({ id }) => id === openIncidentId);
  const incidentId = incident?.id;
  useEffect(() => {
    if (incidentId) {
      haptics.warn();
    }
  }, [haptics, incidentId]);

  if (!incident) {
    return null;
  }
  const otherCount = incidents.length - 1;
  return (
    <>
      <IncidentAlert
        title={getEntryTitle(incident) + (otherCount > 0 ? ` (+${otherCount} more)` : '')}
        detail={joinDetails([
          formatTimestamp(incident.occurredAt, timeContext),
          incident.dose && 'Rescue medicine',
          incident.text,
        ])}
        onView={() => setOpenIncidentId(incident.id)}
      />
      {openIncident && (
        <IncidentDialog
          incident={openIncident}
          session={liveSessions.find(({ id }) => id === openIncident.sessionId)}
          timeContext={timeContext}
          onClose={() => setOpenIncidentId(null)}
        />
      )}
    </>
  );
}
