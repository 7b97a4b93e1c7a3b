import { useWatch } from 'react-hook-form';

import { Card } from '../../../components';
import { SitterChips } from '../SitterChips';

export function SitterCard({ form, guide, onChange }) {
  const sitterId = useWatch({ control: form.control, name: 'sitterId' });

  if (guide.sitters.length === 0) {
    return null;
  }
  return (
    <Card title="Who is sitting?" accessory="Optional">
      <SitterChips
        sitters={guide.sitters}
        sitterId={sitterId}
        emptyLabel="Someone else"
        onChange={(id) => onChange({ sitterId: id })}
      />
    </Card>
  );
}
