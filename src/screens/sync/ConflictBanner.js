import { useState } from 'react';

import { Notice } from '../../components';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { formatCount } from '../../utils/text';
import { ConflictDialog } from './ConflictDialog';

/** Asks about each conflict as it appears. Postponed conflicts remain as a banner. */
export function ConflictBanner() {
  const { conflicts } = useSyncStatus();
  const [postponedIds, setPostponedIds] = useState([]);
  const conflict = conflicts.find(({ id }) => !postponedIds.includes(id));

  if (conflict) {
    return (
      <ConflictDialog
        key={conflict.id}
        conflict={conflict}
        onDismiss={() => setPostponedIds(conflicts.map(({ id }) => id))}
      />
    );
  }
  if (conflicts.length === 0) {
    return null;
  }
  return (
    <Notice
      icon="call-split"
      message={`${formatCount(conflicts.length, 'edit')} waiting for your choice`}
      action={{ label: 'Choose', onPress: () => setPostponedIds([]) }}
    />
  );
}
