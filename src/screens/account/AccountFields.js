import { useController } from 'react-hook-form';

import { CodeField } from '../../components';
import { FormTextField } from '../../components/form';
import { MAILED_CODE_LENGTH, PASSWORD_HINT } from '../../data/accountSchemas';

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      // Password managers pair a password with the "username" field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function PasswordField({ isNew = false, ...fieldProps }) {
  return (
    <FormTextField
      name="password"
      label="Password"
      isSecret
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? PASSWORD_HINT : undefined}
      {...fieldProps}
    />
  );
}

export function MailedCodeField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  return (
    <CodeField
      label="Code"
      length={MAILED_CODE_LENGTH}
      hint="It works for 15 minutes. Check your spam folder too."
      isOneTimeCode
      autoFocus
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
