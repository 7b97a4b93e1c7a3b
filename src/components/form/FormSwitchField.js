import { useController } from 'react-hook-form';

import { SwitchRow } from '../SelectionRows';

export function FormSwitchField({ form, name, label, ...rowProps }) {
  const { field } = useController({ control: form.control, name });
  return (
    <SwitchRow title={label} isChecked={field.value} onChange={field.onChange} {...rowProps} />
  );
}
