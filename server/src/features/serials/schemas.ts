import { z } from 'zod';
import { createFieldError } from '../../http/errors.js';
import { getSerialError, normalizeIdentifier, normalizeSerial } from './serial.js';

/** Accepts a serial as people type or paste it, and outputs the normalized serial. */
export const serialSchema = z
  .string()
  .overwrite(normalizeSerial)
  .superRefine((serial, context) => {
    const message = getSerialError(serial);
    if (message !== null) context.addIssue({ code: 'custom', message });
  })
  .meta({
    description: '4–20 letters and digits. Case, separators and a leading label are ignored.',
  });

/** Other users see `fields`, so none of them may reveal `serial`. */
export function assertSerialAbsent(
  serial: string,
  fields: Record<string, string | null | undefined>,
): void {
  for (const [fieldName, text] of Object.entries(fields)) {
    if (text && normalizeIdentifier(text).includes(serial)) {
      throw createFieldError(
        fieldName,
        'Leave the serial out of this field, because other people can see it.',
      );
    }
  }
}
