import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Button, Card, Divider, IconButton, ListRow, Row } from '../../components';
import { spacing } from '../../constants/theme';
import {
  describeLastOpen,
  findSitter,
  getIncludedNames,
  getLinkTitle,
} from '../../utils/shareLink';
import { joinDetails } from '../../utils/text';
import { formatTimestamp } from '../../utils/time';
import { ChangePinDialog } from './ChangePinDialog';
import { EndSessionDialog } from './EndSessionDialog';
import { LinkBadges } from './LinkBadges';
import { LockoutNotice } from './LockoutNotice';
import { RevokeLinkDialog } from './RevokeLinkDialog';
import { RunningLateDialog } from './RunningLateDialog';

/** An active link. Without `canEdit` it offers only what needs no subscription. */
export function LinkCard({ link, guide, timeContext, canEdit }) {
  const navigation = useNavigation();
  const [openDialog, setOpenDialog] = useState(null);
  const title = getLinkTitle(link, guide);
  const dialogProps = { link, onClose: () => setOpenDialog(null) };
  const openScreen = (name) => navigation.navigate(name, { linkId: link.id });

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <ListRow
        title={title}
        detail={joinDetails(['Active', link.sitterId && getIncludedNames(link, guide).join(', ')])}
        icon="link"
        tone="blue"
        actions={
          canEdit && (
            <IconButton
              icon="edit"
              aria-label="Edit link"
              onPress={() => openScreen('ShareComposer')}
            />
          )
        }
      />
      <LinkBadges link={link} timeContext={timeContext}>
        <Badge
          label={describeLastOpen(link, timeContext)}
          tone={link.lastOpenedAt ? 'green' : 'neutral'}
        />
        {link.expectedReturn && (
          <Badge label={`Back by ${formatTimestamp(link.expectedReturn, timeContext)}`} />
        )}
      </LinkBadges>
      <LockoutNotice link={link} timeContext={timeContext} />
      {canEdit && (
        <Row isWrapping style={styles.mainActions}>
          <MainAction label="Send again" onPress={() => openScreen('LinkReady')} />
          {link.liveSessionId && (
            <MainAction label="Running late" onPress={() => setOpenDialog('runningLate')} />
          )}
        </Row>
      )}
      <Divider />
      <Row gap={0} isWrapping style={styles.otherActions}>
        {canEdit && link.hasPin && (
          <Button variant="text" label="Change PIN" onPress={() => setOpenDialog('changePin')} />
        )}
        {link.liveSessionId && (
          <Button variant="text" label="End session" onPress={() => setOpenDialog('endSession')} />
        )}
        <Button variant="dangerText" label="Revoke" onPress={() => setOpenDialog('revoke')} />
      </Row>

      {openDialog === 'runningLate' && <RunningLateDialog {...dialogProps} />}
      {openDialog === 'changePin' && <ChangePinDialog {...dialogProps} />}
      {openDialog === 'revoke' && <RevokeLinkDialog {...dialogProps} title={title} />}
      {openDialog === 'endSession' && link.liveSessionId && (
        <EndSessionDialog
          sessionId={link.liveSessionId}
          sitterName={findSitter(guide, link.sitterId)?.name}
          onClose={dialogProps.onClose}
        />
      )}
    </Card>
  );
}

function MainAction(buttonProps) {
  return <Button variant="tonal" isCompact style={styles.mainAction} {...buttonProps} />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: spacing.sm },
  mainActions: { paddingVertical: spacing.xs },
  mainAction: { flexGrow: 1 },
  otherActions: { justifyContent: 'space-around', marginTop: -spacing.xs },
});
