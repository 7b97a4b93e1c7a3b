import { StyleSheet } from 'react-native';

import { Card, IconButton, ListRow, Notice } from '../../components';
import { spacing } from '../../constants/theme';
import { getAllergyConfirmation, getSitterName } from '../../utils/careSession';
import { findSitter } from '../../utils/shareLink';
import { usePhoneActions } from '../sitters/usePhoneActions';
import { SitterAvatar } from './SitterAvatar';

/** Who is sitting, how to reach them, and whether they have confirmed the allergies. */
export function SessionHeaderCard({ session, guide, detail, timeContext, children }) {
  const getPhoneActions = usePhoneActions();
  const sitter = findSitter(guide, session.sitterId);
  const confirmation = getAllergyConfirmation(session, guide.children, timeContext);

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
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: spacing.xs },
});
