export { FormChoiceField } from './FormChoiceField';
export { FormPhoneField } from './FormPhoneField';
export { FormSwitchField } from './FormSwitchField';
export { FormTextField } from './FormTextField';
