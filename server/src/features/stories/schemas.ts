import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  createTextSchema,
  idempotencyKeySchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { nullableImageSchema } from '../images/schemas.js';
import { authorSchema } from '../posts/authors.js';

export const storyQuerySchema = pageQuerySchema.extend({ businessId: idSchema.optional() });
export type StoryQuery = z.output<typeof storyQuerySchema>;

export const storyBodySchema = z.object({
  text: createTextSchema({ label: 'story text', maxLength: 1000, isMultiline: true }),
  idempotencyKey: idempotencyKeySchema,
});
export type StoryBody = z.output<typeof storyBodySchema>;

export const storySchema = z
  .object({
    id: idSchema,
    businessId: idSchema,
    author: authorSchema,
    text: z.string(),
    image: nullableImageSchema,
    isFollowed: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Story' });
export type Story = z.output<typeof storySchema>;
