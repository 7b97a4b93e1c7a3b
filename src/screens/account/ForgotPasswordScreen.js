import { passwordResetRequestSchema } from '../../data/accountSchemas';
import { useRequestPasswordReset } from '../../hooks/useAuthenticationActions';
import { EmailField } from './AccountFields';
import { AccountFormScreen } from './AccountFormScreen';
import { useAccountForm } from './useAccountForm';

export function ForgotPasswordScreen({ navigation, route }) {
  const accountForm = useAccountForm({
    schema: passwordResetRequestSchema,
    defaultValues: { email: route.params.email },
    mutation: useRequestPasswordReset(),
    onSuccess: ({ email }) => navigation.navigate('ResetPassword', { email }),
  });

  return (
    <AccountFormScreen
      title="Reset your password"
      introduction="We’ll e-mail you a code, and then you can choose a new password."
      accountForm={accountForm}
      submitLabel="Send code"
    >
      <EmailField form={accountForm.form} onSubmit={accountForm.submit} />
    </AccountFormScreen>
  );
}
