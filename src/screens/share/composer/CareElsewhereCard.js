import { useWatch } from 'react-hook-form';

import { FormTextField } from '../../../components/form';
import { ToggleCard } from './ToggleCard';

export function CareElsewhereCard({ form, onChange }) {
  const isCareElsewhere = useWatch({ control: form.control, name: 'isCareElsewhere' });

  return (
    <ToggleCard
      title="Staying somewhere else"
      detail="Such as at a grandparent’s"
      isChecked={isCareElsewhere}
      onChange={(isChecked) => onChange({ isCareElsewhere: isChecked })}
    >
      <FormTextField
        form={form}
        name="careAddress"
        label="Address of the stay"
        hint="In an emergency, the card gives this address first."
        multiline
      />
      <FormTextField
        form={form}
        name="careEpiPenLocation"
        label="Where is the EpiPen there?"
        placeholder="Only if one comes along"
      />
    </ToggleCard>
  );
}
