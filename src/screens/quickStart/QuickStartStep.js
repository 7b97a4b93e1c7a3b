import { useNavigation } from '@react-navigation/native';

import { Button, Card, Header, Notice, ProgressBar, Screen, Text } from '../../components';
import { quickStartSteps } from '../../data/quickStartSteps';
import { useRecordForm } from '../../hooks/useRecordForm';
import { isBlank, joinNames } from '../../utils/text';
import { DraftNotice } from '../records/DraftNotice';
import { FieldSet } from '../records/fields/FieldSet';
import { SubmitButton } from '../records/SubmitButton';

export function QuickStartStep({ guide, stepIndex, onNext, onAddAnother }) {
  const navigation = useNavigation();
  const { resource, fields, title, addAnotherLabel } = quickStartSteps[stepIndex];
  const { form, hasRestoredDraft, discardDraft, submit } = useRecordForm({
    resource,
    guide,
    draftName: 'quickStart',
  });
  const addedRecords = resource.isSingleton ? [] : guide[resource.key];
  const isLastStep = stepIndex === quickStartSteps.length - 1;
  const stepLabel = `Step ${stepIndex + 1} of ${quickStartSteps.length}`;

  function saveAndContinue() {
    const isEmpty = fields.every((field) => isBlank(form.getValues(field.name)));
    // The empty form after "Add another" is not a record.
    if (isEmpty && addedRecords.length > 0) {
      onNext();
    } else {
      submit(onNext);
    }
  }

  return (
    <Screen
      header={
        <Header
          title={stepLabel}
          onBack={navigation.goBack}
          right={<Button variant="text" label="Skip" onPress={onNext} />}
        />
      }
      footer={
        <SubmitButton
          form={form}
          label={isLastStep ? 'Continue to sharing' : 'Continue'}
          onPress={saveAndContinue}
        />
      }
    >
      <ProgressBar progress={(stepIndex + 1) / quickStartSteps.length} aria-label={stepLabel} />
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      {hasRestoredDraft && <DraftNotice onDiscard={discardDraft} />}
      {addedRecords.length > 0 && (
        <Notice
          isAlert
          tone="green"
          icon="check-circle"
          message={`In your guide: ${joinNames(addedRecords.map((record) => record.name))}`}
        />
      )}
      <Card>
        <FieldSet form={form} fields={fields} />
      </Card>
      {addAnotherLabel ? (
        <Button
          variant="secondary"
          icon="add"
          label={addAnotherLabel}
          onPress={() => submit(onAddAnother)}
        />
      ) : null}
    </Screen>
  );
}
