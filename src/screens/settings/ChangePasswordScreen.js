import { useToast } from '../../context/ToastContext';
import { passwordChangeSchema } from '../../data/accountSchemas';
import { useChangePassword } from '../../hooks/useAccount';
import { PasswordField } from '../account/AccountFields';
import { AccountFormScreen } from '../account/AccountFormScreen';
import { useAccountForm } from '../account/useAccountForm';

export function ChangePasswordScreen({ navigation }) {
  const { showToast } = useToast();
  const accountForm = useAccountForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    mutation: useChangePassword(),
    onSuccess: () => {
      showToast('Your password is changed.');
      navigation.goBack();
    },
  });
  const { form, submit } = accountForm;

  return (
    <AccountFormScreen
      title="Change password"
      introduction="This signs you out on your other phones. Your links keep working."
      accountForm={accountForm}
      submitLabel="Save password"
    >
      <PasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        nextName="newPassword"
      />
      <PasswordField form={form} name="newPassword" label="New password" isNew onSubmit={submit} />
    </AccountFormScreen>
  );
}
