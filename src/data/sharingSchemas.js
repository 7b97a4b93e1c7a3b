import { z } from 'zod';

import {
  createParentNoteBody,
  createShareLinkBody,
  updateCareSessionBodyCorrectedMinutesMax as maximumCorrectedMinutes,
} from '../api/generated/schemas';
import { getPinError } from '../utils/pin';
import { createPhoneSchema, createTextSchema } from './inputSchemas';

const linkFields = createShareLinkBody.shape;

function checkPin({ pin }, context) {
  const message = getPinError(pin);
  if (message) {
    context.addIssue({ code: 'custom', path: ['pin'], message });
  }
}

/** With `canKeepPin`, an empty PIN keeps the one that the link already has. */
export function createComposerSchema({ canKeepPin }) {
  return z
    .looseObject({
      parentLocation: createTextSchema(linkFields.parentLocation),
      venuePhone: createPhoneSchema(linkFields.venuePhone),
      note: createTextSchema(linkFields.note),
      careAddress: createTextSchema(linkFields.careAddress),
      careEpiPenLocation: createTextSchema(linkFields.careEpiPenLocation),
    })
    .superRefine((values, context) => {
      if (values.hasPin && !(canKeepPin && values.pin === '')) {
        checkPin(values, context);
      }
    })
    .refine((values) => !values.isCareElsewhere || values.careAddress !== '', {
      path: ['careAddress'],
      message: 'Add the address, so your sitter can give it in an emergency.',
    });
}

export const pinChangeSchema = z.object({ pin: z.string() }).superRefine(checkPin);

export const parentNoteTextSchema = createTextSchema(createParentNoteBody.shape.text, {
  requiredMessage: 'Write a note first.',
});

// A blank field counts as 0.
const wholeNumberSchema = z.string().trim().regex(/^\d*$/, 'Use a whole number.').transform(Number);

export const workedTimeSchema = z
  .object({
    hours: wholeNumberSchema,
    minutes: wholeNumberSchema.pipe(z.number().max(59, 'Use 0 to 59.')),
  })
  .transform(({ hours, minutes }) => ({ correctedMinutes: hours * 60 + minutes }))
  .refine(({ correctedMinutes }) => correctedMinutes <= maximumCorrectedMinutes, {
    path: ['hours'],
    message: `Use at most ${maximumCorrectedMinutes / 60} hours.`,
  });
