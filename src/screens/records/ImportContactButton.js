import { useState } from 'react';

import { Button, PermissionHint } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';

/** Fills the form's name and phone from the device's contacts. */
export function ImportContactButton({ form }) {
  const { openSettings, pickContact } = useServices();
  const { showError } = useToast();
  const [isDenied, setIsDenied] = useState(false);

  function applyContact({ status, name, phone }) {
    setIsDenied(status === 'denied');
    if (status === 'picked') {
      form.setValue('name', name ?? '', { shouldValidate: true });
      form.setValue('phone', phone ?? '', { shouldValidate: true });
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="contacts"
        label="Import from contacts"
        onPress={() => pickContact().then(applyContact, showError)}
      />
      {isDenied && (
        <PermissionHint
          onOpenSettings={openSettings}
          message="Allow access to your contacts, or type the details below."
        />
      )}
    </>
  );
}
