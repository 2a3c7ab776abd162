import * as z from 'zod';
import { defineStoredValue } from './storedValue';

/** The part of a watch that is stored on the phone: no full serial, police reference or proof. */
const watchSummarySchema = z.object({
  id: z.string(),
  brand: z.string(),
  model: z.string(),
  serialMasked: z.string(),
  referenceNo: z.string().nullable(),
  year: z.number().nullable(),
  status: z.enum([
    'draft',
    'pending_payment',
    'pending_review',
    'verified',
    'rejected',
    'stolen',
    'recovered',
  ]),
  hasFailedPayment: z.boolean(),
  certificate: z
    .object({ code: z.string(), issuedAt: z.string().datetime(), url: z.string() })
    .nullable(),
  theftReport: z.object({ reportedAt: z.string().datetime() }).nullable(),
});
export type WatchSummary = z.output<typeof watchSummarySchema>;

const watchCacheSchema = z.object({
  ownerId: z.string(),
  updatedAt: z.string().datetime(),
  watches: z.array(watchSummarySchema),
});
export type WatchCache = z.output<typeof watchCacheSchema>;

export const storedWatchCache = defineStoredValue('watchCache', watchCacheSchema.nullable(), null);
