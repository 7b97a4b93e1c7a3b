import { useWatch } from 'react-hook-form';

import { Card, SegmentedControl, Text } from '../../../components';
import { DURATION_HOURS } from '../../../constants/sharing';
import { getSelectedExpiry } from '../../../utils/linkDuration';
import { formatDayAndTime } from '../../../utils/time';

const DURATION_OPTIONS = [
  ...DURATION_HOURS.map((hours) => ({
    value: hours,
    label: `${hours} h`,
    accessibilityLabel: `${hours} hours`,
  })),
  { value: null, label: 'Permanent' },
];

const EXTENSION_OPTIONS = [
  { value: 0, label: 'Same' },
  ...DURATION_HOURS.map((hours) => ({
    value: hours,
    label: `+${hours} h`,
    accessibilityLabel: `${hours} more hours`,
  })),
];

export function useSelectedExpiry({ form, link, now }) {
  const [durationHours, extensionHours] = useWatch({
    control: form.control,
    name: ['durationHours', 'extensionHours'],
  });
  return getSelectedExpiry({ durationHours, extensionHours }, link, now);
}

/** A new link chooses its duration. A temporary `link` that is being edited can be extended. */
export function DurationCard({ form, link, timeContext, onChange }) {
  const field = link ? 'extensionHours' : 'durationHours';
  const value = useWatch({ control: form.control, name: field });
  const expiry = useSelectedExpiry({ form, link, now: timeContext.now });

  return (
    <Card title="How long?">
      {(!link || expiry) && (
        <SegmentedControl
          aria-label="How long?"
          options={link ? EXTENSION_OPTIONS : DURATION_OPTIONS}
          value={value}
          onChange={(hours) => onChange({ [field]: hours })}
        />
      )}
      <Text variant="detail">
        {expiry
          ? `Stops working ${formatDayAndTime(expiry, timeContext)}`
          : 'Works until you revoke it, for this sitter and the next'}
      </Text>
    </Card>
  );
}
