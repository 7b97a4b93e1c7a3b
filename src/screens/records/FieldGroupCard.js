import { useWatch } from 'react-hook-form';

import { Card, Text } from '../../components';
import { isFieldFilled } from '../../data/checklists';
import { FieldSet } from './fields/FieldSet';

/** "6 of 7". Re-renders only when the count changes. */
function FilledCount({ form, fields }) {
  const filledCount = useWatch({
    control: form.control,
    compute: (values) => fields.filter((field) => isFieldFilled(field, values)).length,
  });
  return <Text variant="detail">{`${filledCount} of ${fields.length}`}</Text>;
}

export function FieldGroupCard({ form, resource, group }) {
  const trackedFields = group.fields.filter((field) => field.name in resource.trackedFields);

  return (
    <Card
      title={group.title}
      icon={group.icon}
      tone={group.tone}
      accessory={trackedFields.length > 0 && <FilledCount form={form} fields={trackedFields} />}
    >
      {group.note ? <Text variant="detail">{group.note}</Text> : null}
      <FieldSet form={form} fields={group.fields} formFields={resource.fields} />
    </Card>
  );
}
