import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Notice } from '../../components';
import { describeValues } from '../../data/resources';
import { pickChangedFields, pickFields } from '../../utils/merge';

/** Lists the fields of `record` that changed after the form opened, which its inputs do not show. */
export function RemoteChangeNotice({ form, resource, record }) {
  const [openedRecord] = useState(record);
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const fieldNames = resource.fields.map((field) => field.name);
  const changes = pickChangedFields(
    openedRecord,
    pickFields(record, [...fieldNames, ...resource.mergeGroups.flat()]),
    resource.mergeGroups,
  );
  const lines = describeValues(resource, changes).map(({ label, text }) => `${label}: ${text}`);

  // The form's own save also changes `record`, while the screen is closing.
  if (lines.length === 0 || isSubmitting || isSubmitSuccessful) {
    return null;
  }
  return <Notice isAlert icon="sync" title="Changed on another phone" message={lines.join('\n')} />;
}
