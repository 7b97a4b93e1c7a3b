import { useController } from 'react-hook-form';

import { FieldFrame } from '../FieldFrame';
import { SegmentedControl } from '../SegmentedControl';

export function FormChoiceField({ form, name, label, hint, options }) {
  const { field, fieldState } = useController({ control: form.control, name });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        aria-label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
