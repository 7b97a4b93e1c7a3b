import { useState } from 'react';

import {
  Button,
  Card,
  Header,
  RadioRow,
  Screen,
  SegmentedControl,
  SwitchRow,
} from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { usePrintDocument, useShareDocument } from '../../hooks/useDocuments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { UnsentEditsNotice } from '../share/UnsentEditsNotice';

const DOCUMENT_KINDS = [
  {
    kind: 'emergencySheet',
    title: 'Emergency sheet',
    detail: 'One page: address, allergies and who to call',
    icon: 'emergency',
    tone: 'pink',
  },
  {
    kind: 'fullGuide',
    title: 'Full guide',
    detail: 'Children, pets, routines and rules',
    icon: 'menu-book',
    tone: 'purple',
  },
];

const PAPER_SIZE_OPTIONS = [
  { value: 'letter', label: 'Letter' },
  { value: 'a4', label: 'A4' },
];

function PrintActions({ request, paperSize }) {
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const printing = usePrintDocument();
  const sharing = useShareDocument();

  function runMutation(mutation) {
    const onError = (error) => showError(error, () => runMutation(mutation));
    mutation.mutate({ request, paperSize }, { onError });
  }

  if (!isOnline) {
    return <Button label="Connect to print" icon="wifi-off" isDisabled />;
  }
  return (
    <>
      <Button
        label="Print"
        icon="print"
        isLoading={printing.isPending}
        onPress={() => runMutation(printing)}
      />
      <Button
        label="Share as PDF"
        icon="picture-as-pdf"
        variant="tonal"
        isLoading={sharing.isPending}
        onPress={() => runMutation(sharing)}
      />
    </>
  );
}

export function PrintGuideScreen({ navigation }) {
  const { getRegionDefaults } = useServices();
  const { unsentEdits } = useSyncStatus();
  const [kind, setKind] = useState('emergencySheet');
  const [includeCodes, setIncludeCodes] = useState(false);
  const [paperSize, setPaperSize] = useState(() => getRegionDefaults().paperSize);
  const request = { kind, includeCodes };

  function openPreview() {
    navigation.navigate('DocumentPreview', { documentType: 'print', request });
  }

  const previewButton = <Button variant="text" label="Preview" onPress={openPreview} />;
  return (
    <Screen
      header={<Header title="Print a copy" onBack={navigation.goBack} right={previewButton} />}
      footer={<PrintActions request={request} paperSize={paperSize} />}
    >
      <UnsentEditsNotice edits={unsentEdits.filter((edit) => edit.resourceKey !== 'sitters')} />
      <Card variant="list" role="radiogroup" aria-label="What to print">
        {DOCUMENT_KINDS.map(({ kind: rowKind, ...rowProps }) => (
          <RadioRow
            key={rowKind}
            {...rowProps}
            isChecked={rowKind === kind}
            onSelect={() => setKind(rowKind)}
          />
        ))}
      </Card>
      <Card variant="list">
        <SwitchRow
          title="Include codes"
          detail="Door codes and the WiFi password. Paper can’t be revoked."
          icon="vpn-key"
          tone="blue"
          isChecked={includeCodes}
          onChange={setIncludeCodes}
        />
      </Card>
      <Card title="Paper size">
        <SegmentedControl
          aria-label="Paper size"
          options={PAPER_SIZE_OPTIONS}
          value={paperSize}
          onChange={setPaperSize}
        />
      </Card>
    </Screen>
  );
}
