import { FormTextField } from './FormTextField';

export function FormPhoneField(props) {
  return <FormTextField inputMode="tel" autoComplete="off" {...props} />;
}
