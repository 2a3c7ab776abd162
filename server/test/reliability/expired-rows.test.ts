import type pg from 'pg';
import { describe, expect } from 'vitest';
import { createUser } from '../../dev/factories/users.js';
import { replaceResetCode } from '../../src/features/accounts/reset-code-queries.js';
import { deleteExpiredRowsJob } from '../../src/jobs/delete-expired-rows.js';
import { sendMailJob } from '../../src/jobs/send-mail.js';
import { test } from '../support/fixtures.js';

async function createUserWithResetCode(pool: pg.Pool) {
  const user = await createUser(pool);
  await replaceResetCode(pool, { userId: user.id, codeHash: 'hash' });
  return user;
}

describe('the cleanup job', () => {
  test.for(['sessions', 'password_reset_codes'])(
    'deletes only the expired rows of %s',
    async (tableName, { pool, server }) => {
      await createUserWithResetCode(pool);
      await pool.query(`UPDATE ${tableName} SET expires_at = now() - interval '1 second'`);
      const activeUser = await createUserWithResetCode(pool);

      await deleteExpiredRowsJob.runJob({}, server.dependencies);

      const { rows } = await pool.query(`SELECT user_id FROM ${tableName}`);
      expect(rows).toEqual([{ user_id: activeUser.id }]);
    },
  );

  test('deletes only the expired rate limit counters', async ({ pool, server }) => {
    await pool.query(`INSERT INTO rate_limits VALUES ('expired', 1, $1), ('active', 1, $2)`, [
      Date.now() - 1,
      Date.now() + 3_600_000,
    ]);

    await deleteExpiredRowsJob.runJob({}, server.dependencies);

    expect((await pool.query('SELECT key FROM rate_limits')).rows).toEqual([{ key: 'active' }]);
  });

  test('deletes only the jobs that have no attempt left', async ({ pool, server }) => {
    const mail = { recipient: 'deleted@lugmark.test', subject: 'Subject', text: 'Text' };
    await sendMailJob.enqueueJob(pool, mail);
    await pool.query(
      'SELECT graphile_worker.permanently_fail_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
    );
    await sendMailJob.enqueueJob(pool, mail);

    await deleteExpiredRowsJob.runJob({}, server.dependencies);

    const { rows } = await pool.query('SELECT attempts FROM graphile_worker.jobs');
    expect(rows).toEqual([{ attempts: 0 }]);
  });
});
