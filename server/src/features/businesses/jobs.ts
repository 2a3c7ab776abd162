import { z } from 'zod';
import { defineJob } from '../../jobs/job.js';
import { markExpiredListingsLapsed } from './queries.js';

export const lapseListingsJob = defineJob(
  { name: 'lapse_listings', payloadSchema: z.object({}), schedule: '5 0 * * *' },
  (_payload, { pool }) => markExpiredListingsLapsed(pool),
);
