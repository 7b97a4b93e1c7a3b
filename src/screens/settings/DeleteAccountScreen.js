import { useState } from 'react';

import { Card, ConfirmDialog, ListRow } from '../../components';
import { useAuthentication } from '../../context/AuthenticationContext';
import { passwordConfirmationSchema } from '../../data/accountSchemas';
import { useDeleteAccount } from '../../hooks/useAccount';
import { PasswordField } from '../account/AccountFields';
import { AccountFormScreen } from '../account/AccountFormScreen';
import { useAccountForm } from '../account/useAccountForm';
import { ExportRow } from './ExportRow';

export function DeleteAccountScreen() {
  const { user } = useAuthentication();
  const [isConfirming, setIsConfirming] = useState(false);
  const accountForm = useAccountForm({
    schema: passwordConfirmationSchema,
    defaultValues: { password: '' },
    mutation: useDeleteAccount(),
  });
  const requestConfirmation = accountForm.form.handleSubmit(() => setIsConfirming(true));

  function deleteAccount() {
    setIsConfirming(false);
    accountForm.submit();
  }

  return (
    <AccountFormScreen
      title="Delete account"
      accountForm={accountForm}
      submitLabel="Delete my account"
      submitButtonProps={{ variant: 'danger', onPress: requestConfirmation }}
      above={
        <Card variant="list">
          <ListRow
            icon="delete-forever"
            tone="alert"
            title="Everything is deleted"
            detail="Your guide, photos and history"
          />
          <ListRow
            icon="link-off"
            tone="alert"
            title="Your links stop working"
            detail="Even if a sitter has one open"
          />
          <ListRow
            icon="credit-card"
            tone="warning"
            title="Billing is cancelled separately"
            detail="Cancel where you subscribed"
          />
        </Card>
      }
      below={
        <Card variant="list">
          <ExportRow />
        </Card>
      }
    >
      <PasswordField
        form={accountForm.form}
        hint="So that we know it’s you."
        onSubmit={requestConfirmation}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete your account?"
        message={`Everything saved for ${user.email} is deleted. This can’t be undone.`}
        confirmLabel="Delete forever"
        cancelLabel="Keep my account"
        isDestructive
        onConfirm={deleteAccount}
        onCancel={() => setIsConfirming(false)}
      />
    </AccountFormScreen>
  );
}
