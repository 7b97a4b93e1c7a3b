import { z } from 'zod';

import { fieldTypes } from './fieldTypes';

/** Builds the schema that validates form values for `fields` and outputs record values. */
export function createFormSchema(bodySchema, fields) {
  const entries = fields.map((field) => [
    field.name,
    fieldTypes[field.type].createSchema(bodySchema.shape[field.name], field),
  ]);
  return z.object(Object.fromEntries(entries));
}

/** Converts `record`, which may be partial or empty, to a form value for each of `fields`. */
export function toFormValues(fields, record) {
  const entries = fields.map((field) => [
    field.name,
    fieldTypes[field.type].toFormValue(record[field.name], record, field),
  ]);
  return Object.fromEntries(entries);
}
