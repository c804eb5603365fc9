import * as z from 'zod';
import { withPlainDigits } from '../text/characters.js';

// The sign-in forms and the accounts server both check input with these rules.

// bcrypt ignores everything past 72 bytes, so a longer password would be weaker than it looks.
const MAX_PASSWORD_BYTES = 72;

export const emailSchema = z
  .string('Enter your email')
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .min(1, 'Enter your email')
  .max(254, 'That email is too long')
  .regex(/^[^\s\p{C}@,;<>"()]+@[^\s\p{C}@,;<>"()]+$/u, 'Enter an email like name@example.com')
  .regex(/@[^.]+(\.[^.]+)+$/, 'Enter an email like name@example.com');

const passwordSchema = z
  .string('Enter your password')
  .normalize('NFKC')
  .min(1, 'Enter your password')
  .refine((text) => !text.includes('\0'), 'The password has a character that cannot be used')
  .refine(
    (text) => new TextEncoder().encode(text).length <= MAX_PASSWORD_BYTES,
    'That password is too long: use at most 72 plain letters, fewer with accents or emoji',
  );

const newPasswordSchema = passwordSchema.refine(
  (text) => [...text].length >= 8,
  'Use at least 8 characters',
);

const resetCodeSchema = z
  .string('Enter the 8-digit code')
  .overwrite((text) => withPlainDigits(text).replace(/[\s-]/g, ''))
  .regex(/^\d{8}$/, 'Enter the 8-digit code');

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const logInSchema = z.object({ email: emailSchema, password: passwordSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmSchema = z.object({
  email: emailSchema,
  code: resetCodeSchema,
  newPassword: newPasswordSchema,
});
