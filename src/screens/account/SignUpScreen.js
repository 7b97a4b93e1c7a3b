import { View } from 'react-native';

import { Button, Text } from '../../components';
import { credentialsSchema } from '../../data/accountSchemas';
import { useSignUp } from '../../hooks/useAuthenticationActions';
import { FooterLinks } from '../about/FooterLinks';
import { EmailField, PasswordField } from './AccountFields';
import { AccountFormScreen } from './AccountFormScreen';
import { useAccountForm } from './useAccountForm';

export function SignUpScreen({ navigation, route }) {
  const accountForm = useAccountForm({
    schema: credentialsSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    mutation: useSignUp(),
  });
  const { form, submit } = accountForm;

  function openSignIn() {
    navigation.navigate('SignIn', { email: form.getValues('email') }, { pop: true });
  }

  return (
    <AccountFormScreen
      title="Create your account"
      introduction="Only you need an account. Your sitters just open a link."
      accountForm={accountForm}
      submitLabel="Create account"
      below={
        <>
          <Button variant="text" label="I have an account" onPress={openSignIn} />
          <View>
            <Text variant="detail" color="text" align="center">
              By creating an account you accept our terms.
            </Text>
            <FooterLinks />
          </View>
        </>
      }
    >
      <EmailField form={form} nextName="password" />
      <PasswordField form={form} isNew onSubmit={submit} />
    </AccountFormScreen>
  );
}
