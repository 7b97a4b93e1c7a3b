import { useEffect } from 'react';

import { Notice } from '../../components';
import { useRefusedEdit } from '../../hooks/useRefusedEdit';
import { showFieldErrors } from '../../hooks/useValidatedForm';

/** Says why the server refused the record's last edit, and marks the fields that it named. */
export function RefusalNotice({ form, resourceKey, recordId }) {
  const error = useRefusedEdit(resourceKey, recordId)?.error;

  useEffect(() => {
    showFieldErrors(form, error?.fields);
  }, [error, form]);

  if (!error) {
    return null;
  }
  return (
    <Notice
      isAlert
      tone="alert"
      icon="error-outline"
      title="Your last change wasn’t saved"
      message={error.message}
    />
  );
}
