import { Button } from '../../components';
import { useToast } from '../../context/ToastContext';
import { passwordResetSchema } from '../../data/accountSchemas';
import {
  useConfirmPasswordReset,
  useRequestPasswordReset,
} from '../../hooks/useAuthenticationActions';
import { MailedCodeField, PasswordField } from './AccountFields';
import { AccountFormScreen } from './AccountFormScreen';
import { useAccountForm } from './useAccountForm';

export function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const { showToast, showError } = useToast();
  const codeRequest = useRequestPasswordReset();
  const accountForm = useAccountForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: '', password: '' },
    mutation: useConfirmPasswordReset(),
  });
  const { form, submit } = accountForm;

  function requestNewCode() {
    form.resetField('code');
    codeRequest.mutate(
      { email },
      {
        onSuccess: () => showToast('Use the code in the newest e-mail.'),
        onError: (error) => showError(error, requestNewCode),
      },
    );
  }

  return (
    <AccountFormScreen
      title="Check your e-mail"
      introduction={`If ${email} has an account, a code is on its way.`}
      accountForm={accountForm}
      submitLabel="Save and sign in"
      below={
        <Button
          variant="text"
          label="Send a new code"
          isLoading={codeRequest.isPending}
          onPress={requestNewCode}
        />
      }
    >
      <MailedCodeField form={form} />
      <PasswordField form={form} label="New password" isNew onSubmit={submit} />
    </AccountFormScreen>
  );
}
