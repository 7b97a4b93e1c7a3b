import { useState } from 'react';

import { useToast } from '../../context/ToastContext';
import { showFieldErrors, useValidatedForm } from '../../hooks/useValidatedForm';

/**
 * Connects a form to `mutation`. A refusal appears beside its field, or else as `refusalMessage`.
 * A network or server failure shows the retry toast. The form keeps its values in each case.
 */
export function useAccountForm({ schema, defaultValues, mutation, onSuccess }) {
  const form = useValidatedForm(schema, defaultValues);
  const { showError } = useToast();
  const [refusalMessage, setRefusalMessage] = useState(null);

  function handleError(error) {
    if (error.isRetryable) {
      showError(error, () => submit());
    } else if (!showFieldErrors(form, error.fields ?? {})) {
      setRefusalMessage(error.message);
    }
  }

  function sendValues(values) {
    setRefusalMessage(null);
    mutation.mutate(values, { onSuccess: () => onSuccess?.(values), onError: handleError });
  }

  function submit() {
    // The keyboard's return key stays active while the button shows its spinner.
    if (!mutation.isPending) {
      form.handleSubmit(sendValues)();
    }
  }

  return { form, submit, refusalMessage, isSubmitting: mutation.isPending };
}
