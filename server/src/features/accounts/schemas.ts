import { z } from 'zod';
import {
  countCharacters,
  createTextSchema,
  idSchema,
  storableStringSchema,
  timestampSchema,
} from '../../http/schemas.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const EMAIL_MESSAGE = 'Enter a valid e-mail address.';
/** Characters that could pass for the mark of a verified business. */
const CHECK_MARK = /[✓✔✅☑√🗸🗹⍻]/u;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { message: EMAIL_MESSAGE, abort: true })
  .check(z.email(EMAIL_MESSAGE));

const enteredPasswordSchema = storableStringSchema
  .min(1, 'Enter your password.')
  .refine(
    (password) => countCharacters(password) <= MAX_PASSWORD_LENGTH,
    `The password can have at most ${MAX_PASSWORD_LENGTH} characters.`,
  );

const newPasswordSchema = enteredPasswordSchema.refine(
  (password) => countCharacters(password) >= MIN_PASSWORD_LENGTH,
  `The password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const displayNameSchema = createTextSchema({
  label: 'display name',
  minLength: 2,
  maxLength: 30,
}).refine((name) => !CHECK_MARK.test(name), 'A check mark is reserved for verified businesses.');

export const signupBodySchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
});
export type SignupBody = z.output<typeof signupBodySchema>;

export const loginBodySchema = z.object({ email: emailSchema, password: enteredPasswordSchema });
export type LoginBody = z.output<typeof loginBodySchema>;

export const reauthenticationBodySchema = z.object({ password: enteredPasswordSchema });

export const passwordChangeBodySchema = z.object({
  currentPassword: enteredPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChangeBody = z.output<typeof passwordChangeBodySchema>;

export const resetRequestBodySchema = z.object({ email: emailSchema });

export const resetConfirmationBodySchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(/^\d{8}$/, 'The code has 8 digits.'),
  password: newPasswordSchema,
});
export type ResetConfirmationBody = z.output<typeof resetConfirmationBodySchema>;

export const userUpdateBodySchema = z.object({
  displayName: displayNameSchema.optional(),
  pushOptIn: z.boolean().optional(),
});
export type UserUpdateBody = z.output<typeof userUpdateBodySchema>;

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: z.enum(['member', 'business', 'moderator']),
    pushOptIn: z.boolean(),
    createdAt: timestampSchema,
    suspension: z.object({ endsAt: timestampSchema, reason: z.string() }).nullable(),
  })
  .meta({ id: 'User' });
export type User = z.output<typeof userSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.output<typeof sessionSchema>;
