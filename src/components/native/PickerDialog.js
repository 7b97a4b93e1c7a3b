import { Dialog } from '../Dialog';

/** The frame around a picker that has no buttons of its own. */
export function PickerDialog({ title, isValid = true, onDone, onCancel, children }) {
  return (
    <Dialog
      isVisible
      title={title}
      onDismiss={onCancel}
      actions={[
        { label: 'Done', onPress: onDone, isDisabled: !isValid },
        { label: 'Cancel', onPress: onCancel, variant: 'text' },
      ]}
    >
      {children}
    </Dialog>
  );
}
