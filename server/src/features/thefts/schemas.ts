import { z } from 'zod';
import { createOptionalTextSchema, createTextSchema, dateSchema } from '../../http/schemas.js';

const DAY_MS = 86_400_000;

/** The phone sends its local date, which is at most one day ahead of the UTC date. */
function getLatestLocalDate(): string {
  return new Date(Date.now() + DAY_MS).toISOString().slice(0, 10);
}

const policeRefSchema = createOptionalTextSchema({ label: 'police reference', maxLength: 60 });

export const theftReportBodySchema = z.object({
  stolenOn: dateSchema.refine(
    (date) => date <= getLatestLocalDate(),
    'The date of theft can’t be in the future.',
  ),
  region: createTextSchema({ label: 'region', minLength: 2, maxLength: 80 }),
  policeRef: policeRefSchema,
});
export type TheftReportBody = z.output<typeof theftReportBodySchema>;

export const policeRefBodySchema = z.object({ policeRef: policeRefSchema.unwrap() });
