import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idempotencyKeySchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { brandNameSchema } from '../brands/schemas.js';
import { imageSchema, nullableImageSchema } from '../images/schemas.js';
import { websiteSchema } from './website.js';

const MAX_BRAND_COUNT = 8;

export const applicationBodySchema = z.object({
  name: createTextSchema({ label: 'legal name', minLength: 2, maxLength: 100 }),
  regNumber: createTextSchema({ label: 'registration number', minLength: 2, maxLength: 40 }),
  city: createTextSchema({ label: 'city', minLength: 2, maxLength: 60 }),
});
export type ApplicationBody = z.output<typeof applicationBodySchema>;

export const businessUpdateBodySchema = applicationBodySchema
  .extend({
    description: createTextSchema({
      label: 'description',
      minLength: 0,
      maxLength: 500,
      isMultiline: true,
    }),
    website: websiteSchema,
    brands: z
      .array(brandNameSchema)
      .max(MAX_BRAND_COUNT, `Choose at most ${MAX_BRAND_COUNT} brands.`),
  })
  .partial();
export type BusinessUpdateBody = z.output<typeof businessUpdateBodySchema>;

export const documentBodySchema = z.object({
  kind: z.enum(['identity', 'business']),
  idempotencyKey: idempotencyKeySchema,
});
export type DocumentBody = z.output<typeof documentBodySchema>;

const businessStatusSchema = z
  .enum(['applied', 'pending_payment', 'under_review', 'verified', 'rejected', 'lapsed'])
  .meta({ id: 'BusinessStatus' });
export type BusinessStatus = z.output<typeof businessStatusSchema>;

/** Only the owner and moderators receive this resource. */
export const businessSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    name: z.string(),
    regNumber: z.string(),
    city: z.string(),
    description: z.string(),
    website: z.string().nullable(),
    brands: z.array(z.string()),
    logo: nullableImageSchema,
    documents: z.array(imageSchema),
    status: businessStatusSchema,
    rejectReason: z.string().nullable(),
    hasFailedPayment: z.boolean(),
    listingPaidUntil: dateSchema.nullable(),
    followerCount: z.int(),
    submittedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Business' });
export type Business = z.output<typeof businessSchema>;
