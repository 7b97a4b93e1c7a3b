import { useAuthentication } from '../../context/AuthenticationContext';
import { credentialsSchema } from '../../data/accountSchemas';
import { useRequestEmailChange } from '../../hooks/useAccount';
import { EmailField, PasswordField } from '../account/AccountFields';
import { AccountFormScreen } from '../account/AccountFormScreen';
import { useAccountForm } from '../account/useAccountForm';

export function ChangeEmailScreen({ navigation }) {
  const { user } = useAuthentication();
  const accountForm = useAccountForm({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '' },
    mutation: useRequestEmailChange(),
    onSuccess: ({ email }) => navigation.navigate('ConfirmEmail', { email }),
  });
  const { form, submit } = accountForm;

  return (
    <AccountFormScreen
      title="Change e-mail"
      introduction={`You sign in and get incident alerts at ${user.email}. We’ll send a code to the new address.`}
      accountForm={accountForm}
      submitLabel="Send code"
    >
      <EmailField form={form} label="New e-mail" nextName="password" />
      <PasswordField form={form} onSubmit={submit} />
    </AccountFormScreen>
  );
}
