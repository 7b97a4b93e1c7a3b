import { Card, Notice } from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatCount } from '../../utils/text';
import { EditSummary } from '../sync/EditSummary';

export function UnsentEditsCard() {
  const { unsentEdits } = useSyncStatus();

  if (unsentEdits.length === 0) {
    return null;
  }
  return (
    <Card
      title={`${formatCount(unsentEdits.length, 'edit')} not sent`}
      icon="schedule"
      tone="warning"
    >
      <Notice message="Your sitter’s card won’t show this until you renew. Tell them yourself." />
      {unsentEdits.map((edit) => (
        <EditSummary key={edit.id} edit={edit} />
      ))}
    </Card>
  );
}
