import { unwrapField } from './inputSchemas';
import { createFormSchema, toFormValues } from './recordForm';

/** Completes the descriptor of an item in a record's sub-list, such as a pet's vaccine. */
export function defineListItem(generatedField, descriptor) {
  const itemSchema = unwrapField(generatedField).element;
  return {
    ...descriptor,
    toFormValues: (item) => toFormValues(descriptor.fields, item),
    formSchema: createFormSchema(itemSchema, descriptor.fields),
  };
}
