import { StyleSheet, View } from 'react-native';

import { Row } from '../../components';
import { ActionDialog } from '../../components/ActionDialog';
import { FormTextField } from '../../components/form';
import { spacing } from '../../constants/theme';
import { workedTimeSchema } from '../../data/sharingSchemas';
import { useUpdateCareSession } from '../../hooks/useCareSessions';
import { useValidatedForm } from '../../hooks/useValidatedForm';

export function CorrectHoursDialog({ session, onClose }) {
  const { mutateAsync: updateSession } = useUpdateCareSession(session.id);
  const form = useValidatedForm(workedTimeSchema, {
    hours: String(Math.floor(session.workedMinutes / 60)),
    minutes: String(session.workedMinutes % 60),
  });
  const fieldProps = { form, inputMode: 'numeric', selectTextOnFocus: true };

  async function saveHours(update) {
    await updateSession(update);
    onClose();
  }

  return (
    <ActionDialog
      title="Correct the hours"
      message="How long did your sitter work?"
      confirmLabel="Save"
      onConfirm={form.handleSubmit(saveHours)}
      onCancel={onClose}
    >
      <Row gap={spacing.md} style={styles.fields}>
        <View style={styles.field}>
          <FormTextField {...fieldProps} name="hours" label="Hours" nextName="minutes" />
        </View>
        <View style={styles.field}>
          <FormTextField {...fieldProps} name="minutes" label="Minutes" />
        </View>
      </Row>
    </ActionDialog>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flex: 1 },
});
