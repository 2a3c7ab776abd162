import * as z from 'zod';
import { createTextSchema, MAX_LENGTHS } from './text';

export const MAX_BRAND_COUNT = 8;

const citySchema = createTextSchema('city', MAX_LENGTHS.city, 2);

export const applicationSchema = z.object({
  name: createTextSchema('legal name', MAX_LENGTHS.businessName, 2),
  regNumber: createTextSchema('registration number', MAX_LENGTHS.regNumber, 2),
  city: citySchema,
});

export const businessProfileSchema = z.object({
  description: createTextSchema('description', MAX_LENGTHS.description, 0),
  city: citySchema,
  website: createTextSchema('website', MAX_LENGTHS.website, 0),
  brands: z.array(z.string()),
});
