import { FormTextField } from '../../../components/form';

const INPUT_PROPS_BY_TYPE = {
  text: {},
  paragraph: { multiline: true },
  allergies: { multiline: true },
  phone: { inputMode: 'tel' },
  serviceNumber: { inputMode: 'tel', autoComplete: 'off' },
  number: { inputMode: 'decimal' },
  money: { inputMode: 'decimal' },
  weight: { inputMode: 'decimal' },
};

export function isTextInput(field) {
  return field.type in INPUT_PROPS_BY_TYPE;
}

/** A text input with the label, example and keyboard of the descriptor `field`. */
export function TextInputField({ field, ...formFieldProps }) {
  return (
    <FormTextField
      label={field.label}
      hint={field.hint}
      // Without the prefix, an example such as "Peanuts" could be read as a saved value.
      placeholder={field.example && `e.g. ${field.example}`}
      allowsNone={field.allowsNone}
      {...INPUT_PROPS_BY_TYPE[field.type]}
      {...field.inputProps}
      {...formFieldProps}
    />
  );
}
