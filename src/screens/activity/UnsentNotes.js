import { Button, Card, Row, Text, useAnnouncement } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useNoteDraft, useNoteDrafts } from '../../hooks/useNoteDrafts';
import { isBlank } from '../../utils/text';

const TITLE = 'Your note wasn’t sent';

function UnsentNoteCard({ sessionId, text }) {
  const { copyText } = useServices();
  const { showToast, showError } = useToast();
  const { discardDraft } = useNoteDraft(sessionId);
  useAnnouncement(TITLE);

  function copyNote() {
    copyText(text).then(() => showToast('Note copied'), showError);
  }

  return (
    <Card title={TITLE} icon="edit" tone="warning">
      <Text variant="detail">The session ended before you sent it.</Text>
      <Text>{text}</Text>
      <Row isWrapping>
        <Button variant="text" label="Copy note" onPress={copyNote} />
        <Button variant="dangerText" label="Discard note" onPress={discardDraft} />
      </Row>
    </Card>
  );
}

/** Shows each note draft whose session is not in `liveSessions`, until it is discarded. */
export function UnsentNotes({ liveSessions }) {
  const liveSessionIds = liveSessions.map((session) => session.id);
  return useNoteDrafts()
    .filter(({ sessionId, text }) => !liveSessionIds.includes(sessionId) && !isBlank(text))
    .map((draft) => <UnsentNoteCard key={draft.sessionId} {...draft} />);
}
