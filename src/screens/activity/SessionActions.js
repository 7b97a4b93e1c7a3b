import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../components';
import { useShareLinks } from '../../hooks/useShareLinks';
import { EndSessionDialog } from '../share/EndSessionDialog';
import { RunningLateDialog } from '../share/RunningLateDialog';
import { NameSitterDialog } from './NameSitterDialog';

export function SessionActions({ session, guide }) {
  const link = useShareLinks().data?.find(({ id }) => id === session.shareLinkId);
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const isLive = session.state === 'live';

  return (
    <Row gap={0} isWrapping style={styles.actions}>
      {!(isLive && session.sitterId) && (
        <Button
          variant="text"
          label={session.sitterId ? 'Change sitter' : 'Name sitter'}
          onPress={() => setOpenDialog('nameSitter')}
        />
      )}
      {isLive && link && (
        <Button variant="text" label="Running late" onPress={() => setOpenDialog('runningLate')} />
      )}
      {isLive && (
        <Button variant="text" label="End session" onPress={() => setOpenDialog('endSession')} />
      )}

      {openDialog === 'nameSitter' && (
        <NameSitterDialog session={session} sitters={guide.sitters} onClose={closeDialog} />
      )}
      {openDialog === 'runningLate' && <RunningLateDialog link={link} onClose={closeDialog} />}
      {openDialog === 'endSession' && (
        <EndSessionDialog
          sessionId={session.id}
          sitterName={session.sitterName}
          onClose={closeDialog}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-around' },
});
