import * as z from 'zod';
import { countCharacters, formatNumber } from '@/app/utils/text';

/** The server's limits, in code points. */
export const MAX_LENGTHS = {
  displayName: 30,
  model: 80,
  referenceNo: 40,
  region: 80,
  policeRef: 60,
  businessName: 100,
  regNumber: 40,
  city: 60,
  description: 500,
  website: 200,
  threadTitle: 120,
  threadBody: 5000,
  comment: 2000,
  story: 1000,
  note: 500,
  reason: 500,
};

/** Trimmed text. With a `minLength` of 0, the field is optional. */
export function createTextSchema(
  label: string,
  maxLength: number,
  minLength = 1,
): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine((text) => minLength === 0 || text !== '', `Enter the ${label}.`)
    .refine((text) => countCharacters(text) >= minLength, `Use at least ${minLength} characters.`)
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `Use at most ${formatNumber(maxLength)} characters.`,
    );
}

/** A string for which `getError` returns a message if it is invalid, and otherwise null. */
export function createCheckedStringSchema(
  getError: (input: string) => string | null,
): z.ZodType<string> {
  return z.string().superRefine((input, context) => {
    const message = getError(input);
    if (message !== null) context.addIssue({ code: 'custom', message });
  });
}
