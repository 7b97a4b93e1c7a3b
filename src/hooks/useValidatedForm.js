import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** Validates a field when it loses focus, and on every change after that. */
export function useValidatedForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onTouched' });
}

/**
 * Shows the `fields` of a server refusal beside their inputs and focuses the first one. An error
 * at a nested path, such as `vaccines.0.name`, is shown on its top-level field. Returns whether
 * the form has any of the fields.
 */
export function showFieldErrors(form, fields) {
  const formValues = form.getValues();
  const errors = Object.entries(fields ?? {})
    .map(([path, message]) => ({ name: path.split('.')[0], message }))
    .filter(({ name }) => name in formValues);

  errors.forEach(({ name, message }, index) => {
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
  });
  return errors.length > 0;
}
