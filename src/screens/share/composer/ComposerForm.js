import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Header, Notice, Screen } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useComposerForm } from '../../../hooks/useComposerForm';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { toLinkInput } from '../../../utils/composerValues';
import { CareElsewhereCard } from './CareElsewhereCard';
import { ComposerFooter } from './ComposerFooter';
import { DurationCard } from './DurationCard';
import { OutingCard } from './OutingCard';
import { PinCard } from './PinCard';
import { RepeatCard } from './RepeatCard';
import { SectionsCard } from './SectionsCard';
import { SitterCard } from './SitterCard';
import { SubjectsCard } from './SubjectsCard';
import { useSaveLink } from './useSaveLink';

export function ComposerForm({ title, guide, editedLink, lastLink, sitterId }) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const timeContext = useTimeContext();
  // Changes are measured against the link as it was when the form opened.
  const [link] = useState(editedLink);
  const composer = useComposerForm({ guide, link, sitterId, now: timeContext.now });
  const { form, changeValues, resetValues, discardDraft } = composer;
  const { saveLink, isSaving } = useSaveLink({ form, guide, link, discardDraft });
  const cardProps = { form, guide, link, timeContext, onChange: changeValues };

  // Other invalid fields take the focus, which scrolls to them. The PIN's cannot.
  const validateThen = (onValid) =>
    form.handleSubmit(onValid, ({ pin }) => pin && showToast(pin.message));

  function openPreview(values) {
    const { pin, ...request } = toLinkInput(values, guide);
    navigation.navigate('DocumentPreview', { documentType: 'card-preview', request });
  }

  const previewButton = (
    <Button variant="text" label="Preview" onPress={validateThen(openPreview)} />
  );
  return (
    <Screen
      header={<Header title={title} onBack={navigation.goBack} right={previewButton} />}
      footer={
        <ComposerFooter
          isEditing={Boolean(link)}
          isSaving={isSaving}
          validateThen={validateThen}
          onSave={saveLink}
        />
      }
    >
      {composer.hasRestoredDraft && (
        <Notice
          tone="blue"
          icon="edit"
          message="Picking up where you left off"
          action={{ label: 'Start over', onPress: resetValues }}
        />
      )}
      {lastLink && !link && <RepeatCard {...cardProps} lastLink={lastLink} sitterId={sitterId} />}
      <SubjectsCard {...cardProps} />
      <SectionsCard {...cardProps} />
      <DurationCard {...cardProps} />
      <PinCard {...cardProps} />
      <SitterCard {...cardProps} />
      <OutingCard {...cardProps} />
      <CareElsewhereCard {...cardProps} />
    </Screen>
  );
}
