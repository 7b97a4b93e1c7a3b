import { createFormSchema, toFormValues } from './recordForm';

/**
 * Completes a resource descriptor with `fields` (all groups' fields, in form order),
 * `formSchema` and `toFormValues(record)`.
 *
 * - `key`: the resource's property in the guide. `path`: its REST path.
 * - `bodySchema`: the generated request schema, which holds the limits.
 * - `groups`: the editor's cards. A field has a `name`, a `label` and a `type` from fieldTypes.js.
 * - `trackedFields`: what the completion ring counts, most useful first. Each name maps to the
 *   words that complete "Add …".
 * - `mergeGroups`: fields that merge as one value when two devices edit a record.
 * - `extendFormSchema(schema)`: rules that involve several fields.
 * - `getDefaults({ guide, region })`: values for form fields that are still null.
 * - `getDetails(record, guide)`, `getWarning(record)`: the lines under a record's name in a list.
 * - `hasPhoto`, `hasInitial`: what a list shows in place of `icon`.
 * - `isImportable`: a new record's name and phone can come from the device's contacts.
 * - `copyableFields`: what a new record can copy from an existing one.
 */
export function defineResource({ extendFormSchema = (schema) => schema, ...descriptor }) {
  const fields = descriptor.groups.flatMap((group) => group.fields);
  return {
    isSingleton: false,
    nameField: 'name',
    trackedFields: {},
    mergeGroups: [],
    getDefaults: () => ({}),
    ...descriptor,
    fields,
    toFormValues: (record) => toFormValues(fields, record),
    formSchema: extendFormSchema(createFormSchema(descriptor.bodySchema, fields)),
  };
}
