import { StyleSheet } from 'react-native';

import { Card, IconButton, ListRow, Notice } from '../../components';
import { spacing } from '../../constants/theme';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { getAllergyConfirmation, getSitterName } from '../../utils/careSession';
import { findSitter } from '../../utils/shareLink';
import { UnsentEditsNotice } from '../share/UnsentEditsNotice';
import { usePhoneActions } from '../sitters/usePhoneActions';
import { SitterAvatar } from './SitterAvatar';

/** Who is sitting, how to reach them, and whether they have confirmed the allergies. */
export function SessionHeaderCard({ session, guide, detail, timeContext, children }) {
  const getPhoneActions = usePhoneActions();
  const sitter = findSitter(guide, session.sitterId);
  const confirmation = getAllergyConfirmation(session, guide.children, timeContext);
  // The sitter has read and confirmed only what has reached the card.
  const subjectEdits = useSyncStatus().unsentEdits.filter((edit) =>
    session.subjects.some((subject) => subject.id === edit.recordId),
  );

  return (
    <Card style={styles.card}>
      <ListRow
        title={getSitterName(session)}
        detail={detail}
        left={<SitterAvatar session={session} />}
        actions={
          sitter &&
          session.state === 'live' &&
          getPhoneActions(sitter).map(({ label, ...action }) => (
            <IconButton key={label} {...action} />
          ))
        }
      />
      {confirmation && (
        <Notice
          tone={confirmation.isConfirmed ? 'green' : 'warning'}
          icon={confirmation.isConfirmed ? 'verified' : 'pending'}
          message={confirmation.message}
        />
      )}
      {session.state === 'live' && <UnsentEditsNotice edits={subjectEdits} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: spacing.xs },
});
