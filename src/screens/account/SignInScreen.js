import { Button, Notice } from '../../components';
import { useAuthentication } from '../../context/AuthenticationContext';
import { credentialsSchema } from '../../data/accountSchemas';
import { useSignIn } from '../../hooks/useAuthenticationActions';
import { EmailField, PasswordField } from './AccountFields';
import { AccountFormScreen } from './AccountFormScreen';
import { useAccountForm } from './useAccountForm';

export function SignInScreen({ navigation, route }) {
  const { hasSessionExpired } = useAuthentication();
  const accountForm = useAccountForm({
    schema: credentialsSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    mutation: useSignIn(),
  });
  const { form, submit } = accountForm;

  function openWithEmail(routeName) {
    navigation.navigate(routeName, { email: form.getValues('email') }, { pop: true });
  }

  return (
    <AccountFormScreen
      title="Welcome back"
      accountForm={accountForm}
      submitLabel="Sign in"
      above={
        hasSessionExpired && (
          <Notice
            isAlert
            icon="lock-clock"
            title="Please sign in again"
            message="Any edits that weren’t sent yet are still on this phone."
          />
        )
      }
      below={
        <Button
          variant="text"
          label="New here? Create an account"
          onPress={() => openWithEmail('SignUp')}
        />
      }
    >
      <EmailField form={form} nextName="password" />
      <PasswordField form={form} onSubmit={submit} />
      <Button
        variant="text"
        label="Forgot your password?"
        onPress={() => openWithEmail('ForgotPassword')}
      />
    </AccountFormScreen>
  );
}
