import { Button } from '../../components';
import { useToast } from '../../context/ToastContext';
import { emailConfirmationSchema } from '../../data/accountSchemas';
import { useConfirmEmailChange } from '../../hooks/useAccount';
import { openTab } from '../../utils/navigation';
import { MailedCodeField } from '../account/AccountFields';
import { AccountFormScreen } from '../account/AccountFormScreen';
import { useAccountForm } from '../account/useAccountForm';

export function ConfirmEmailScreen({ navigation, route }) {
  const { showToast } = useToast();
  const accountForm = useAccountForm({
    schema: emailConfirmationSchema,
    defaultValues: { code: '' },
    mutation: useConfirmEmailChange(),
    onSuccess: () => {
      showToast('Your e-mail is changed.');
      openTab(navigation, 'Settings');
    },
  });

  return (
    <AccountFormScreen
      title="Check your e-mail"
      introduction={`A code is on its way to ${route.params.email}, unless that address already has an account.`}
      accountForm={accountForm}
      submitLabel="Confirm e-mail"
      below={
        <Button variant="text" label="I need a new code" onPress={() => navigation.goBack()} />
      }
    >
      <MailedCodeField form={accountForm.form} />
    </AccountFormScreen>
  );
}
