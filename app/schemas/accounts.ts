import * as z from 'zod';
import { countCharacters } from '@/app/utils/text';
import { createTextSchema, MAX_LENGTHS } from './text';

const emailSchema = z.string().trim().email('Enter a valid e-mail address.');
const enteredPasswordSchema = z.string().min(1, 'Enter your password.');
const newPasswordSchema = z
  .string()
  .refine((password) => countCharacters(password) >= 8, 'Use at least 8 characters.')
  .refine((password) => countCharacters(password) <= 128, 'Use at most 128 characters.');

export const displayNameSchema = z.object({
  displayName: createTextSchema('display name', MAX_LENGTHS.displayName, 2),
});
export const signInSchema = z.object({ email: emailSchema, password: enteredPasswordSchema });
export const signUpSchema = displayNameSchema.extend({
  email: emailSchema,
  password: newPasswordSchema,
});
export const reauthenticationSchema = z.object({ password: enteredPasswordSchema });
export const passwordChangeSchema = z.object({
  currentPassword: enteredPasswordSchema,
  newPassword: newPasswordSchema,
});
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmationSchema = z.object({
  code: z.string().trim().min(1, 'Enter the code from the e-mail.'),
  password: newPasswordSchema,
});
