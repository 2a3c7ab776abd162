import { z } from 'zod';
import { createTextSchema } from '../../http/schemas.js';

export const reasonBodySchema = z.object({
  reason: createTextSchema({ label: 'reason', maxLength: 500, isMultiline: true }),
});

export const queueCountsSchema = z
  .object({
    watches: z.int(),
    businesses: z.int(),
    reports: z.int().meta({ description: 'The number of targets with an open report.' }),
  })
  .meta({ id: 'QueueCounts' });
export type QueueCounts = z.output<typeof queueCountsSchema>;
