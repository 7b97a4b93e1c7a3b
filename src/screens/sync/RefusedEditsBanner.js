import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatCount } from '../../utils/text';

export function RefusedEditsBanner() {
  const navigation = useNavigation();
  const { refusedEdits } = useSyncStatus();

  if (refusedEdits.length === 0) {
    return null;
  }
  return (
    <Notice
      isAlert
      tone="alert"
      icon="sync-problem"
      message={`${formatCount(refusedEdits.length, 'edit')} couldn’t be saved`}
      action={{
        label: 'Review',
        onPress: () => navigation.navigate('RefusedEdits', undefined, { pop: true }),
      }}
    />
  );
}
