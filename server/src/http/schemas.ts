import { z } from 'zod';

const MAX_SEARCH_LENGTH = 100;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

// ISO 8601 allows the year 0000, which PostgreSQL rejects.
const MIN_DATE = '1900-01-01';
const MIN_DATE_MESSAGE = 'The date must be in 1900 or later.';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const dateSchema = z.iso.date().refine((date) => date >= MIN_DATE, MIN_DATE_MESSAGE);
export const timestampSchema = z.iso
  .datetime()
  .refine((time) => time >= MIN_DATE, MIN_DATE_MESSAGE);

/** A string that PostgreSQL stores unchanged: it has no NUL character and no lone surrogate. */
export const storableStringSchema = z
  .string()
  .refine((text) => text.isWellFormed() && !text.includes('\0'), {
    message: 'The text contains a character that can’t be saved.',
    abort: true,
  });

/** Counts code points, as `char_length` in PostgreSQL and the app's counters do. */
export function countCharacters(text: string): number {
  return [...text].length;
}

interface TextRules {
  /** The field's name in messages, in lowercase: "display name". */
  label: string;
  /** Defaults to 1. With 0, the empty string is valid. */
  minLength?: number;
  maxLength: number;
  /** Multiline text keeps its whitespace, but not multipart's CRLF. Otherwise a run is one space. */
  isMultiline?: boolean;
}

/** Text that a user types. Surrounding whitespace is removed. */
export function createTextSchema({
  label,
  minLength = 1,
  maxLength,
  isMultiline = false,
}: TextRules): z.ZodString {
  return storableStringSchema
    .overwrite((text) =>
      (isMultiline ? text.replaceAll('\r\n', '\n') : text.replace(/\s+/g, ' ')).trim(),
    )
    .refine((text) => minLength === 0 || VISIBLE_CHARACTER.test(text), `Enter the ${label}.`)
    .refine(
      (text) => countCharacters(text) >= minLength,
      `The ${label} needs at least ${minLength} characters.`,
    )
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `The ${label} can have at most ${maxLength} characters.`,
    )
    .meta({ minLength, maxLength });
}

/** A search or filter parameter. The empty string means no filter. */
export const searchTextSchema = createTextSchema({
  label: 'search text',
  minLength: 0,
  maxLength: MAX_SEARCH_LENGTH,
}).default('');

/** Optional text that a user types. Blank text becomes null. */
export function createOptionalTextSchema(
  rules: Omit<TextRules, 'minLength'>,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return createTextSchema({ ...rules, minLength: 0 })
    .nullable()
    .transform((text) => text || null)
    .optional();
}

export const idempotencyKeySchema = idSchema.optional().meta({
  description: 'A repeated request with the same key returns the first result and creates nothing.',
});
