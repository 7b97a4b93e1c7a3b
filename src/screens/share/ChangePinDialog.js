import { useState } from 'react';

import { ActionDialog } from '../../components/ActionDialog';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { pinChangeSchema } from '../../data/sharingSchemas';
import { useUpdateShareLink } from '../../hooks/useShareLinks';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { generatePin } from '../../utils/pin';
import { PinField } from './PinField';

export function ChangePinDialog({ link, onClose }) {
  const { getRandomBytes } = useServices();
  const { showToast } = useToast();
  const { mutateAsync: updateLink } = useUpdateShareLink();
  const [suggestedPin] = useState(() =>
    generatePin({ isPermanent: link.expiresAt === null }, getRandomBytes),
  );
  const form = useValidatedForm(pinChangeSchema, { pin: suggestedPin });

  async function savePin({ pin }) {
    await updateLink({ linkId: link.id, update: { pin } });
    onClose();
    showToast(`The PIN is now ${pin}`);
  }

  return (
    <ActionDialog
      title="Change the PIN"
      message="Everyone needs the new PIN, even a sitter who has the card open now."
      confirmLabel="Save PIN"
      onConfirm={form.handleSubmit(savePin)}
      onCancel={onClose}
    >
      <PinField form={form} label="New PIN" />
    </ActionDialog>
  );
}
