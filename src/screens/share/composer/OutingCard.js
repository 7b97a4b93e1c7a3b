import { Card } from '../../../components';
import { FormPhoneField, FormTextField } from '../../../components/form';
import { ReturnTimeFields } from './ReturnTimeFields';

export function OutingCard({ form, ...returnTimeProps }) {
  return (
    <Card title="While you’re out" accessory="Optional">
      <ReturnTimeFields form={form} {...returnTimeProps} />
      <FormTextField
        form={form}
        name="parentLocation"
        label="Where will you be?"
        placeholder="A restaurant, a friend’s house"
        nextName="venuePhone"
      />
      <FormPhoneField form={form} name="venuePhone" label="Phone there" nextName="note" />
      <FormTextField
        form={form}
        name="note"
        label="Note for this time"
        placeholder="Dinner is in the fridge"
        multiline
      />
    </Card>
  );
}
