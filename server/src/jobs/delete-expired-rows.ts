import { z } from 'zod';
import { executeStatement } from '../db/query.js';
import { defineJob } from './job.js';

export const deleteExpiredRowsJob = defineJob(
  { name: 'delete_expired_rows', payloadSchema: z.object({}), schedule: '17 * * * *' },
  async (_payload, { pool }) => {
    await executeStatement(pool, 'DELETE FROM sessions WHERE expires_at <= now()');
    await executeStatement(pool, 'DELETE FROM password_reset_codes WHERE expires_at <= now()');
    await executeStatement(pool, 'DELETE FROM rate_limits WHERE expire <= $1', [Date.now()]);
  },
);
