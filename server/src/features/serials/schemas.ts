import { z } from 'zod';
import { getSerialError, normalizeSerial } from './serial.js';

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
