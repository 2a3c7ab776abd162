import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema, searchTextSchema, timestampSchema } from '../../http/schemas.js';
import { businessSchema } from '../businesses/schemas.js';

export const directoryQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema,
  city: searchTextSchema,
  brand: searchTextSchema,
  followed: z
    .enum(['true', 'false'])
    .optional()
    .meta({ description: 'With true, only the businesses that the caller follows.' }),
});

export const followParamsSchema = z.object({ businessId: idSchema });

/** The public profile of a listed business. */
export const listingSchema = businessSchema
  .pick({
    id: true,
    userId: true,
    name: true,
    city: true,
    description: true,
    website: true,
    brands: true,
    logo: true,
    followerCount: true,
  })
  .extend({
    websiteLabel: z.string().nullable(),
    verifiedAt: timestampSchema,
    isFollowed: z.boolean(),
  })
  .meta({ id: 'Listing' });
export type Listing = z.output<typeof listingSchema>;

export const listingPageSchema = createPageSchema(listingSchema).extend({
  totalCount: z
    .int()
    .nullable()
    .meta({ description: 'The number of matches. Null after the first page.' }),
});
export type ListingPage = z.output<typeof listingPageSchema>;
