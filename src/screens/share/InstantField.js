import { useState } from 'react';

import { PickerField } from '../../components';
import { useServices } from '../../context/ServicesContext';

/** A PickerField that opens the system's picker. `picker` holds the picker's own props. */
export function InstantField({ label, picker, onPick, ...fieldProps }) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(pickedValue) {
    setIsOpen(false);
    onPick(pickedValue);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={picker.mode === 'date' ? 'event' : 'schedule'}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          {...picker}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
