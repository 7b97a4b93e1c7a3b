import { useNavigation } from '@react-navigation/native';

import { Button, Card, Header, Notice, Screen, Text } from '../../components';

/** The layout of every account form. `accountForm` comes from `useAccountForm`. */
export function AccountFormScreen({
  title,
  introduction,
  accountForm,
  submitLabel,
  submitButtonProps,
  above,
  below,
  children,
}) {
  const navigation = useNavigation();
  const { submit, refusalMessage, isSubmitting } = accountForm;

  return (
    <Screen
      header={<Header title={title} onBack={navigation.canGoBack() && navigation.goBack} />}
      footer={
        <>
          {refusalMessage ? (
            <Notice isAlert tone="alert" icon="error-outline" message={refusalMessage} />
          ) : null}
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submit}
            {...submitButtonProps}
          />
        </>
      }
    >
      {above}
      <Card>
        {introduction ? <Text color="textSecondary">{introduction}</Text> : null}
        {children}
      </Card>
      {below}
    </Screen>
  );
}
