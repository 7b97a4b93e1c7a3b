import { useNavigation } from '@react-navigation/native';

import { Card, ListRow, LiveBadge } from '../../components';
import { useLiveStatus } from '../../hooks/useLiveStatus';
import { useTimeContext } from '../../hooks/useTimeContext';
import { describeLatestActivity, getLiveHeadline } from '../../utils/careSession';
import { openTab } from '../../utils/navigation';
import { SitterAvatar } from './SitterAvatar';

export function LiveSessionCards() {
  const navigation = useNavigation();
  const liveSessions = useLiveStatus().data?.liveSessions ?? [];
  const timeContext = useTimeContext();

  if (liveSessions.length === 0) {
    return null;
  }
  return (
    <Card variant="list">
      {liveSessions.map((session) => (
        <ListRow
          key={session.id}
          title={getLiveHeadline(session)}
          detail={describeLatestActivity(session, timeContext)}
          left={<SitterAvatar session={session} />}
          right={<LiveBadge />}
          hasChevron={false}
          onPress={() => openTab(navigation, 'Activity')}
        />
      ))}
    </Card>
  );
}
