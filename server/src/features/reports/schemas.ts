import { z } from 'zod';
import { createOptionalTextSchema, idSchema } from '../../http/schemas.js';

export const targetTypeSchema = z
  .enum(['thread', 'comment', 'story', 'account'])
  .meta({ id: 'ReportTargetType' });
export type TargetType = z.output<typeof targetTypeSchema>;

export const reportReasonSchema = z
  .enum(['spam', 'abuse', 'fraud', 'other'])
  .meta({ id: 'ReportReason' });

export const reportBodySchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
  reason: reportReasonSchema,
  note: createOptionalTextSchema({ label: 'note', maxLength: 500, isMultiline: true }),
});
export type ReportBody = z.output<typeof reportBodySchema>;

export const createdReportSchema = z.object({ id: idSchema });
