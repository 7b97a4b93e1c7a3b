import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** Validates a field when it loses focus, and on every change after that. */
export function useValidatedForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
}

/**
 * Shows the `fields` of a server refusal beside their inputs and focuses the first one. Returns
 * whether the form has any of the fields.
 */
export function showFieldErrors(form, fields) {
  const errors = Object.entries(fields ?? {}).filter(
    ([path]) => form.getValues(path) !== undefined,
  );

  errors.forEach(([path, message], index) => {
    form.setError(path, { type: 'server', message }, { shouldFocus: index === 0 });
  });
  return errors.length > 0;
}
