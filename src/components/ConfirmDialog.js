import { Dialog } from './Dialog';

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  ...dialogProps
}) {
  const confirmVariant = isDestructive ? 'danger' : 'primary';
  return (
    <Dialog
      {...dialogProps}
      onDismiss={onCancel}
      actions={[
        { label: confirmLabel, variant: confirmVariant, isLoading, onPress: onConfirm },
        { label: cancelLabel, variant: 'text', onPress: onCancel },
      ]}
    />
  );
}
