import { useController } from 'react-hook-form';

import { isNone } from '../../utils/text';
import { TextField } from '../TextField';
import { NoneToggle } from './NoneToggle';

function getReturnKeyProps({ form, nextName, onSubmit }) {
  if (nextName) {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextName),
    };
  }
  return { enterKeyHint: 'done', onSubmitEditing: onSubmit && (() => onSubmit()) };
}

/**
 * A TextField bound to `name` in `form`. The return key focuses `nextName`, or else calls
 * `onSubmit`; in a multiline field it inserts a line break. There is no `maxLength`, because it
 * would silently cut pasted text.
 */
export function FormTextField({ form, name, nextName, onSubmit, allowsNone, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const { label, multiline } = textFieldProps;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      // Typing replaces "None" instead of adding to it.
      selectTextOnFocus={allowsNone && isNone(value)}
      right={allowsNone && <NoneToggle fieldLabel={label} text={value} onChangeText={onChange} />}
      {...(!multiline && getReturnKeyProps({ form, nextName, onSubmit }))}
      {...textFieldProps}
    />
  );
}
