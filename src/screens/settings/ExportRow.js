import { ActivityIndicator } from 'react-native';

import { ListRow, useAppTheme } from '../../components';
import { useToast } from '../../context/ToastContext';
import { useExportAccount } from '../../hooks/useAccount';

export function ExportRow() {
  const { colors } = useAppTheme();
  const { showError } = useToast();
  const { mutate, isPending } = useExportAccount();

  function exportAccount() {
    mutate(undefined, { onError: (error) => showError(error, exportAccount) });
  }

  return (
    <ListRow
      icon="file-download"
      tone="teal"
      title="Export my data"
      detail="One file, door codes included"
      right={isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
      hasChevron={!isPending}
      aria-busy={isPending}
      isDisabled={isPending}
      onPress={exportAccount}
    />
  );
}
