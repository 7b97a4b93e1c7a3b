import { useController } from 'react-hook-form';

import { CodeField } from '../../components';
import { PIN_LENGTH } from '../../constants/sharing';

export function PinField({ form, ...codeFieldProps }) {
  const { field, fieldState } = useController({ control: form.control, name: 'pin' });
  return (
    <CodeField
      label="PIN"
      length={PIN_LENGTH.maximum}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      hint={`Keep this one, or type your own ${PIN_LENGTH.minimum} to ${PIN_LENGTH.maximum} digits.`}
      {...codeFieldProps}
    />
  );
}
