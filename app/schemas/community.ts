import * as z from 'zod';
import { REPORT_REASONS, THREAD_CATEGORIES } from '@/app/content/community';
import { createTextSchema, MAX_LENGTHS } from './text';

export const threadSchema = z.object({
  category: z.enum(THREAD_CATEGORIES),
  title: createTextSchema('title', MAX_LENGTHS.threadTitle, 5),
  body: createTextSchema('message', MAX_LENGTHS.threadBody),
});

export const commentSchema = z.object({ body: createTextSchema('comment', MAX_LENGTHS.comment) });

export const storySchema = z.object({
  text: createTextSchema('story text', MAX_LENGTHS.story),
  photoUri: z.string().nullable(),
});

export const reportSchema = z.object({
  subject: z.enum(['post', 'account']),
  reason: z.string().pipe(z.enum(REPORT_REASONS, { message: 'Choose a reason.' })),
  note: createTextSchema('note', MAX_LENGTHS.note, 0),
});

export const decisionSchema = z.object({ reason: createTextSchema('reason', MAX_LENGTHS.reason) });
