import { useWatch } from 'react-hook-form';

import { PinField } from '../PinField';
import { ToggleCard } from './ToggleCard';

const EXISTING_PIN_PROPS = {
  label: 'New PIN',
  hint: 'Leave this empty to keep the current PIN. A new one is asked for right away.',
};

export function PinCard({ form, link, onChange }) {
  const [hasPin, sections] = useWatch({ control: form.control, name: ['hasPin', 'sections'] });
  const areCodesExposed = sections.includes('household') && !hasPin;

  return (
    <ToggleCard
      title="Ask for a PIN"
      detail={
        areCodesExposed
          ? 'Without one, anyone with the link sees your door codes'
          : 'A good idea with door codes'
      }
      isChecked={hasPin}
      onChange={(isChecked) => onChange({ hasPin: isChecked })}
    >
      <PinField form={form} {...(link?.hasPin && EXISTING_PIN_PROPS)} />
    </ToggleCard>
  );
}
