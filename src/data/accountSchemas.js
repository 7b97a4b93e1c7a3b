import { z } from 'zod';

import { signUpBody } from '../api/generated/schemas';
import { countCodePoints } from '../utils/text';

export const MAILED_CODE_LENGTH = 6;
const MIN_PASSWORD_LENGTH = 8;
// bcrypt's limit.
const MAX_PASSWORD_BYTES = 72;

export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

// The pattern only catches typing slips. The server decides whether an address is valid.
const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your e-mail address.')
  .max(signUpBody.shape.email.maxLength, 'That is too long for an e-mail address.')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an address like name@example.com.');

const passwordSchema = z
  .string()
  .min(1, 'Enter a password.')
  .refine(
    (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    `A password has at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `That is too long. A password has up to ${MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji.`,
  );

const codeSchema = z
  .string()
  .length(MAILED_CODE_LENGTH, `Enter all ${MAILED_CODE_LENGTH} digits from the e-mail.`);

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });

export const passwordResetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: passwordSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: passwordSchema,
});

export const emailConfirmationSchema = z.object({ code: codeSchema });

export const passwordConfirmationSchema = z.object({ password: passwordSchema });
