import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { CardSegment, ListRow } from '../../components';
import { describePastSession, getSitterName } from '../../utils/careSession';
import { SitterAvatar } from './SitterAvatar';

export const PastSessionRow = memo(function PastSessionRow({
  session,
  timeContext,
  ...segmentProps
}) {
  const navigation = useNavigation();
  return (
    <CardSegment {...segmentProps}>
      <ListRow
        title={getSitterName(session)}
        detail={describePastSession(session, timeContext)}
        left={<SitterAvatar session={session} />}
        onPress={() => navigation.navigate('SessionHistory', { sessionId: session.id })}
      />
    </CardSegment>
  );
});
