import { z } from 'zod';

import { formatCalendarDate } from '../utils/time';
import { parseMoney } from '../utils/money';
import { isBlank, joinDetails, NONE_TEXT } from '../utils/text';
import { formatWeight } from '../utils/weight';
import {
  createNumberSchema,
  createPhoneSchema,
  createServiceNumberSchema,
  createTextSchema,
} from './inputSchemas';

// A field type converts between a record's value, a form's value and display text:
//   createSchema(generatedField, field): validates a form value and outputs the record value
//   toFormValue(value, record, field): the inverse, which also supplies an empty field's value
//   format(value, record, field): display text, empty when the field is

const text = {
  createSchema: createTextSchema,
  toFormValue: (value) => value ?? '',
  format: (value) => value ?? '',
};

const number = {
  createSchema: createNumberSchema,
  toFormValue: (value) => value?.toString() ?? '',
  format: (value) => value?.toString() ?? '',
};

/** A value that a control sets directly, so the generated schema is its only rule. */
const selection = {
  createSchema: (generatedField) => generatedField,
  toFormValue: (value) => value ?? null,
  format: (value) => value?.toString() ?? '',
};

function hasConfirmedNoAllergies(allergies, record) {
  return record.hasNoKnownAllergies && isBlank(allergies);
}

export const fieldTypes = {
  text,
  paragraph: text,
  phone: { ...text, createSchema: createPhoneSchema },
  serviceNumber: { ...text, createSchema: createServiceNumberSchema },
  timeZone: text,
  currency: text,
  // The form shows `hasNoKnownAllergies` as the text "None", so the two can never disagree.
  allergies: {
    ...text,
    toFormValue: (value, record) =>
      hasConfirmedNoAllergies(value, record) ? NONE_TEXT : (value ?? ''),
    format: (value, record) =>
      hasConfirmedNoAllergies(value, record) ? 'No known allergies' : (value ?? ''),
  },
  number,
  money: {
    ...number,
    createSchema: (generatedField) => createNumberSchema(generatedField, { parse: parseMoney }),
    toFormValue: (value) => value?.toFixed(2) ?? '',
  },
  weight: { ...number, format: (value, record) => formatWeight(value, record.weightUnit) },
  date: { ...selection, format: (value) => value && formatCalendarDate(value) },
  choice: {
    ...selection,
    format: (value, record, field) => field.options.find((option) => option.value === value)?.label,
  },
  switch: { ...selection, toFormValue: Boolean },
  // Part of the form's values, with no input of its own.
  hidden: selection,
  // A sub-list whose items are described by `field.item`.
  list: {
    createSchema: (generatedField, field) => z.array(field.item.formSchema),
    toFormValue: (items, record, field) => (items ?? []).map(field.item.toFormValues),
    format: (items, record, field) =>
      (items ?? []).map((item) => joinDetails([item.name, field.item.describe(item)])).join('\n'),
  },
};
