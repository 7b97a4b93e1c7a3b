import { useController } from 'react-hook-form';

import { SegmentedControl } from '../../../components';
import { TextInputField } from './TextInputField';

const UNIT_OPTIONS = [
  { value: 'lb', label: 'lb', accessibilityLabel: 'Pounds' },
  { value: 'kg', label: 'kg', accessibilityLabel: 'Kilograms' },
];

export function WeightField(props) {
  const { form, name } = props;
  const { field: unitField } = useController({
    control: form.control,
    name: 'weightUnit',
  });

  function changeUnit(unit) {
    unitField.onChange(unit);
    form.trigger(name);
  }

  return (
    <TextInputField
      {...props}
      right={
        <SegmentedControl
          aria-label="Weight unit"
          options={UNIT_OPTIONS}
          value={unitField.value}
          onChange={changeUnit}
        />
      }
    />
  );
}
