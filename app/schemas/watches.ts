import * as z from 'zod';
import { brandSchema } from './check';
import { serialSchema } from './serial';
import { createTextSchema, MAX_LENGTHS } from './text';

export const watchFormSchema = z.object({
  brand: brandSchema,
  model: createTextSchema('model', MAX_LENGTHS.model),
  serial: serialSchema,
  referenceNo: createTextSchema('reference number', MAX_LENGTHS.referenceNo, 0),
  year: z
    .string()
    .trim()
    .regex(/^(\d{4})?$/, 'Enter a year with 4 digits.')
    .transform((year) => (year === '' ? null : Number(year))),
});

export const policeRefSchema = z.object({
  policeRef: createTextSchema('police reference', MAX_LENGTHS.policeRef, 0),
});

export const theftReportSchema = policeRefSchema.extend({
  stolenOn: z.string(),
  region: createTextSchema('city or area', MAX_LENGTHS.region, 2),
});
