import { z } from 'zod';
import { executeStatement } from '../db/query.js';
import { defineJob } from './job.js';

export const deleteExpiredRowsJob = defineJob(
  { name: 'delete_expired_rows', payloadSchema: z.object({}), schedule: '17 * * * *' },
  async (_payload, { pool }) => {
    await executeStatement(pool, 'DELETE FROM sessions WHERE expires_at <= now()');
    await executeStatement(pool, 'DELETE FROM password_reset_codes WHERE expires_at <= now()');
    await executeStatement(pool, 'DELETE FROM rate_limits WHERE expire <= $1', [Date.now()]);
    // The queue keeps a job that has no attempt left, and its payload can hold an e-mail address.
    await executeStatement(
      pool,
      `SELECT FROM graphile_worker.complete_jobs(
         ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts))`,
    );
  },
);
