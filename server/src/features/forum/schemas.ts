import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  createTextSchema,
  idempotencyKeySchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { authorSchema } from '../posts/authors.js';

const categorySchema = z
  .enum(['authentication', 'values', 'buying_selling'])
  .meta({ id: 'ThreadCategory' });

export const threadQuerySchema = pageQuerySchema.extend({ category: categorySchema.optional() });
export type ThreadQuery = z.output<typeof threadQuerySchema>;

export const threadBodySchema = z.object({
  category: categorySchema,
  title: createTextSchema({ label: 'title', minLength: 5, maxLength: 120 }),
  body: createTextSchema({ label: 'message', maxLength: 5000, isMultiline: true }),
  idempotencyKey: idempotencyKeySchema,
});
export type ThreadBody = z.output<typeof threadBodySchema>;

export const commentBodySchema = z.object({
  body: createTextSchema({ label: 'comment', maxLength: 2000, isMultiline: true }),
  idempotencyKey: idempotencyKeySchema,
});
export type CommentBody = z.output<typeof commentBodySchema>;

export const threadSchema = z
  .object({
    id: idSchema,
    author: authorSchema,
    category: categorySchema,
    title: z.string(),
    body: z.string(),
    commentCount: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Thread' });
export type Thread = z.output<typeof threadSchema>;

export const commentSchema = z
  .object({
    id: idSchema,
    threadId: idSchema,
    author: authorSchema,
    body: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Comment' });
export type Comment = z.output<typeof commentSchema>;
