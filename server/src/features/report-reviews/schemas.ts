import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import { nullableImageSchema } from '../images/schemas.js';
import { authorSchema } from '../posts/authors.js';
import { reportReasonSchema, targetTypeSchema } from '../reports/schemas.js';

const reviewedPostSchema = z.object({
  id: idSchema,
  type: z.enum(['thread', 'comment', 'story']),
  threadTitle: z.string().nullable(),
  text: z.string(),
  image: nullableImageSchema,
  createdAt: timestampSchema,
});

export const reportReviewSchema = z
  .object({
    targetType: targetTypeSchema,
    targetId: idSchema,
    isHidden: z.boolean(),
    reportCount: z.int(),
    firstReportedAt: timestampSchema,
    author: authorSchema,
    hasVerifiedBusiness: z.boolean(),
    posts: z
      .array(reviewedPostSchema)
      .meta({ description: 'The reported post, or the 5 newest posts of the reported account.' }),
    reports: z
      .array(
        z.object({
          id: idSchema,
          reason: reportReasonSchema,
          note: z.string().nullable(),
          createdAt: timestampSchema,
        }),
      )
      .meta({ description: 'The 20 newest open reports.' }),
  })
  .meta({ id: 'ReportReview' });
export type ReportReview = z.output<typeof reportReviewSchema>;
