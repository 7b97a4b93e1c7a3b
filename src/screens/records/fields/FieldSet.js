import { FormChoiceField, FormSwitchField } from '../../../components/form';
import { listCurrencyOptions, listTimeZoneOptions } from '../../../data/regionOptions';
import { DateField } from './DateField';
import { MoneyField } from './MoneyField';
import { SearchField } from './SearchField';
import { SubListField } from './SubListField';
import { isTextInput, TextInputField } from './TextInputField';
import { WeightField } from './WeightField';

function Field({ field, ...inputProps }) {
  const { form, name } = inputProps;
  const { label, hint } = field;
  const controlProps = { form, name, label, hint };

  switch (field.type) {
    case 'hidden':
      return null;
    case 'choice':
      return <FormChoiceField {...controlProps} options={field.options} />;
    case 'switch':
      return <FormSwitchField form={form} name={name} label={label} detail={hint} />;
    case 'date':
      return <DateField {...controlProps} />;
    case 'timeZone':
      return <SearchField {...controlProps} listOptions={listTimeZoneOptions} />;
    case 'currency':
      return <SearchField {...controlProps} listOptions={listCurrencyOptions} />;
    case 'money':
      return <MoneyField field={field} {...inputProps} />;
    case 'weight':
      return <WeightField field={field} {...inputProps} />;
    case 'list':
      return (
        <SubListField
          form={form}
          field={field}
          renderItemFields={(itemPath) => (
            <FieldSet form={form} fields={field.item.fields} namePrefix={`${itemPath}.`} />
          )}
        />
      );
    default:
      return <TextInputField field={field} {...inputProps} />;
  }
}

/**
 * One input for each descriptor in `fields`. The return key moves to the next text input of
 * `formFields`, the whole form's fields in order.
 */
export function FieldSet({ form, fields, formFields = fields, namePrefix = '' }) {
  return fields.map((field) => {
    const nextField = formFields.slice(formFields.indexOf(field) + 1).find(isTextInput);
    return (
      <Field
        key={field.name}
        field={field}
        form={form}
        name={namePrefix + field.name}
        nextName={nextField && namePrefix + nextField.name}
      />
    );
  });
}
