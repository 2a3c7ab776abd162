import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idempotencyKeySchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { brandNameSchema } from '../brands/schemas.js';
import { imageSchema } from '../images/schemas.js';
import { serialSchema } from '../serials/schemas.js';

const MIN_YEAR = 1700;
const YEAR_MESSAGE = `Enter a year between ${MIN_YEAR} and this year.`;

const yearSchema = z
  .int(YEAR_MESSAGE)
  .min(MIN_YEAR, YEAR_MESSAGE)
  // On 1 January, a phone east of UTC is a year ahead of the server.
  .refine((year) => year <= new Date().getUTCFullYear() + 1, YEAR_MESSAGE);

export const watchBodySchema = z.object({
  brand: brandNameSchema,
  model: createTextSchema({ label: 'model', maxLength: 80 }),
  serial: serialSchema,
  referenceNo: createOptionalTextSchema({ label: 'reference number', maxLength: 40 }),
  year: yearSchema.nullish(),
});
export type WatchBody = z.output<typeof watchBodySchema>;

export const proofBodySchema = z.object({
  kind: z.enum(['receipt', 'papers', 'photo']),
  idempotencyKey: idempotencyKeySchema,
});
export type ProofBody = z.output<typeof proofBodySchema>;

const watchStatusSchema = z
  .enum([
    'draft',
    'pending_payment',
    'pending_review',
    'verified',
    'rejected',
    'stolen',
    'recovered',
  ])
  .meta({ id: 'WatchStatus' });
export type WatchStatus = z.output<typeof watchStatusSchema>;

/** Only the owner receives this resource: it holds the full serial and the police reference. */
export const watchSchema = z
  .object({
    id: idSchema,
    brand: z.string(),
    model: z.string(),
    serial: z.string(),
    serialMasked: z.string(),
    referenceNo: z.string().nullable(),
    year: z.int().nullable(),
    status: watchStatusSchema,
    isDisputed: z.boolean(),
    rejectReason: z.string().nullable(),
    hasFailedPayment: z.boolean(),
    createdAt: timestampSchema,
    proofs: z.array(imageSchema),
    certificate: z
      .object({ code: z.string(), issuedAt: timestampSchema, url: z.string() })
      .nullable(),
    theftReport: z
      .object({
        id: idSchema,
        stolenOn: dateSchema,
        region: z.string(),
        policeRef: z.string().nullable(),
        reportedAt: timestampSchema,
      })
      .nullable(),
  })
  .meta({ id: 'Watch' });
export type Watch = z.output<typeof watchSchema>;
