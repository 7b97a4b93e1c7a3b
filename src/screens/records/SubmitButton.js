import { useFormState } from 'react-hook-form';

import { Button } from '../../components';

/** Subscribes to the form's submitting state, so that the rest of the form does not. */
export function SubmitButton({ form, ...buttonProps }) {
  const { isSubmitting } = useFormState({ control: form.control });
  return <Button isLoading={isSubmitting} {...buttonProps} />;
}
