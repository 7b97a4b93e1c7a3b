import { Dialog, Notice, Text } from '../../components';
import { describeValues, resources } from '../../data/resources';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { getEditTitle } from './describeEdit';

function ConflictValue({ source, text }) {
  return (
    <Notice tone="neutral" title={source}>
      <Text>{text}</Text>
    </Notice>
  );
}

export function ConflictDialog({ conflict, onDismiss }) {
  const { keepMine, keepTheirs } = useSyncStatus();
  const resource = resources[conflict.resourceKey];
  // A conflict holds one field, or one pair of fields that merge as one.
  const [mine] = describeValues(resource, conflict.values);
  const [theirs] = describeValues(resource, conflict.theirValues);

  return (
    <Dialog
      isVisible
      title={`${getEditTitle(conflict)}: ${mine.label}`}
      message="This was also changed on another phone. Which one should sitters see?"
      onDismiss={onDismiss}
      actions={[
        { label: 'Keep mine', variant: 'tonal', onPress: () => keepMine(conflict.id) },
        { label: 'Keep theirs', variant: 'tonal', onPress: () => keepTheirs(conflict.id) },
        { label: 'Decide later', variant: 'text', onPress: onDismiss },
      ]}
    >
      <ConflictValue source="Mine" text={mine.text} />
      <ConflictValue source="Theirs, on the card now" text={theirs.text} />
    </Dialog>
  );
}
