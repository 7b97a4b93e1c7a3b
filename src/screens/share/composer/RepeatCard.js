import { useWatch } from 'react-hook-form';

import { Card, CheckRow, Text } from '../../../components';
import { usePastSessions } from '../../../hooks/useCareSessions';
import { getDefaultValues, getRepeatedValues } from '../../../utils/composerValues';
import { pickFields } from '../../../utils/merge';
import { findSitter, getExcludedNames, getIncludedNames } from '../../../utils/shareLink';
import { joinDetails, joinNames } from '../../../utils/text';

function describeValues(values, guide) {
  return joinDetails([
    findSitter(guide, values.sitterId)?.name,
    getIncludedNames(values, guide).join(', '),
    values.durationHours === null ? 'Permanent' : `${values.durationHours} h`,
    values.sections.includes('household') && 'door codes',
    values.hasPin && 'new PIN',
    values.isCareElsewhere && `at ${values.careAddress}`,
  ]);
}

/** "Same as last time": copies the choices of `lastLink`. `sitterId` overrides its sitter. */
export function RepeatCard({ form, guide, lastLink, sitterId, onChange }) {
  // A link forgets its sitter when the session ends; the session keeps it.
  const lastSession = usePastSessions().data?.find(
    ({ shareLinkId }) => shareLinkId === lastLink.id,
  );
  const repeatedValues = getRepeatedValues(
    { ...lastLink, sitterId: sitterId ?? lastLink.sitterId ?? lastSession?.sitterId },
    guide,
  );
  const fieldNames = Object.keys(repeatedValues);
  const defaultValues = {
    ...pickFields(getDefaultValues(guide), fieldNames),
    sitterId: sitterId ?? null,
  };
  const currentValues = useWatch({ control: form.control, name: fieldNames });
  const isApplied = JSON.stringify(currentValues) === JSON.stringify(Object.values(repeatedValues));
  const excludedNames = getExcludedNames(repeatedValues, guide);

  return (
    <Card variant="list" isSelected={isApplied}>
      <CheckRow
        title="Same as last time"
        detail={describeValues(repeatedValues, guide)}
        icon="history"
        tone="blue"
        isChecked={isApplied}
        onChange={(isChecked) => onChange(isChecked ? repeatedValues : defaultValues)}
      >
        {excludedNames.length > 0 && (
          <Text variant="label" tone="warning">
            Leaves out {joinNames(excludedNames)}
          </Text>
        )}
      </CheckRow>
    </Card>
  );
}
