import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { Header, Screen } from '../../components';
import { useToast } from '../../context/ToastContext';
import { getRecordName } from '../../data/resources';
import { useRecordForm } from '../../hooks/useRecordForm';
import { closeScreen } from '../../utils/navigation';
import { DoseStatusCard } from '../doses/DoseStatusCard';
import { CopyFromCard } from './CopyFromCard';
import { DeleteRecordButton } from './DeleteRecordButton';
import { DraftNotice } from './DraftNotice';
import { FieldGroupCard } from './FieldGroupCard';
import { ImportContactButton } from './ImportContactButton';
import { PhotoCard } from './PhotoCard';
import { RefusalNotice } from './RefusalNotice';
import { RemoteChangeNotice } from './RemoteChangeNotice';
import { SubmitButton } from './SubmitButton';
import { SyncBadge } from './SyncBadge';

/** Adds or edits a record of any resource. `record` is null when adding. */
export function RecordEditor({ guide, resource, record, preset, title, focusField }) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [firstGroup, ...otherGroups] = resource.groups;
  const isNew = !record;
  const existingId = resource.isSingleton ? undefined : record?.id;
  const recordForm = useRecordForm({
    resource,
    recordId: existingId,
    guide,
    initialValues: preset,
    draftName: preset && Object.values(preset).join(),
  });
  const { form, recordId, hasDraft, hasRestoredDraft, discardDraft, submit } = recordForm;

  useEffect(() => {
    if (focusField) {
      form.setFocus(focusField);
    }
  }, [focusField, form]);

  // A draft reaches no card, so leaving must not be mistaken for saving.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (hasDraft()) {
          showToast('Not saved yet. Open the form again to finish.');
        }
      }),
    [navigation, hasDraft, showToast],
  );

  const closeEditor = () => closeScreen(navigation);

  return (
    <Screen
      header={
        <Header
          title={isNew ? (title ?? resource.addLabel) : getRecordName(resource, record)}
          onBack={navigation.goBack}
          right={!isNew && <SyncBadge resourceKey={resource.key} recordId={existingId} />}
        />
      }
      footer={<SubmitButton form={form} label="Save" onPress={() => submit(closeEditor)} />}
    >
      {!isNew && <RefusalNotice form={form} resourceKey={resource.key} recordId={existingId} />}
      {!isNew && <RemoteChangeNotice form={form} resource={resource} record={record} />}
      {hasRestoredDraft && <DraftNotice onDiscard={discardDraft} />}
      {resource.hasPhoto && (
        <PhotoCard
          form={form}
          resource={resource}
          record={record}
          guide={guide}
          unsavedPhotoUri={recordForm.draftPhotoUri}
          onUnsavedPhotoChange={recordForm.setDraftPhoto}
        />
      )}
      {record?.medicines?.length > 0 && <DoseStatusCard childId={record.id} />}
      {isNew && resource.isImportable && <ImportContactButton form={form} />}
      <FieldGroupCard form={form} resource={resource} group={firstGroup} />
      {isNew && resource.copyableFields && (
        <CopyFromCard
          form={form}
          resource={resource}
          records={guide[resource.key].filter((other) => other.id !== recordId)}
        />
      )}
      {otherGroups.map((group) => (
        <FieldGroupCard key={group.title} form={form} resource={resource} group={group} />
      ))}
      {existingId ? (
        <DeleteRecordButton resource={resource} record={record} onDeleted={closeEditor} />
      ) : null}
    </Screen>
  );
}
