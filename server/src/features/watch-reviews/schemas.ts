import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import { brandNameSchema } from '../brands/schemas.js';
import { checkResultSchema } from '../check/schemas.js';
import { serialSchema } from '../serials/schemas.js';
import { watchSchema } from '../watches/schemas.js';

const registrationSchema = watchSchema
  .pick({
    id: true,
    brand: true,
    model: true,
    serialMasked: true,
    referenceNo: true,
    year: true,
    status: true,
    isDisputed: true,
    proofs: true,
  })
  .extend({ submittedAt: timestampSchema, isOwn: z.boolean() })
  .meta({ id: 'Registration' });
export type Registration = z.output<typeof registrationSchema>;

export const watchReviewSchema = z
  .object({
    ...registrationSchema.shape,
    isBrandUnlisted: z.boolean(),
    brandSuggestions: z.array(z.string()),
    activeRegistration: z
      .union([registrationSchema, z.null()])
      .meta({ description: 'The undisputed registration of the same brand and serial.' }),
    openTheftReportId: idSchema.nullable(),
    hasSimilarStolenSerial: checkResultSchema.shape.hasSimilarStolenSerial,
  })
  .meta({ id: 'WatchReview' });
export type WatchReview = z.output<typeof watchReviewSchema>;

export const serialComparisonBodySchema = z.object({ serial: serialSchema });
export const serialComparisonSchema = z.object({ isMatch: z.boolean() });
export const brandCorrectionBodySchema = z.object({ brand: brandNameSchema });
export const watchApprovalBodySchema = z.object({
  isBrandConfirmed: z
    .boolean()
    .optional()
    .meta({ description: 'Required for a brand outside the catalog.' }),
});
