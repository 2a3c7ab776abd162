import type pg from 'pg';
import { describe, expect, vi } from 'vitest';
import { createUser } from '../../dev/factories/users.js';
import { createVerifiedWatch } from '../../dev/factories/watches.js';
import { createServerClient } from '../support/client.js';
import type { TestServer } from '../support/test-server.js';
import { test } from './fixtures.js';
import { sendCheck, sendTheftReport } from './requests.js';

/** Runs the failed jobs without waiting for their backoff. */
async function retryFailedJobs(pool: pg.Pool, server: TestServer) {
  await pool.query(
    `SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())`,
  );
  await server.runPendingJobs();
}

describe('a failing SMTP server', () => {
  test('mail is delivered once the server is back', async ({ pool, smtp, startServer }) => {
    smtp.fault = 'down';
    const server = await startServer({ services: { mailer: smtp.mailer } });
    const { email } = await createUser(pool);
    await createServerClient(server).post('/auth/reset').send({ email }).expect(204);
    await server.runPendingJobs();
    expect(smtp.deliveredRecipients).toEqual([]);

    smtp.fault = null;
    await retryFailedJobs(pool, server);

    expect(smtp.deliveredRecipients).toEqual([email]);
  });

  test('the failure is logged without the recipient', async ({ pool, smtp, startServer }) => {
    smtp.fault = 'refuses_recipient';
    const server = await startServer({ services: { mailer: smtp.mailer } });
    const { email } = await createUser(pool);
    await createServerClient(server).post('/auth/reset').send({ email });

    await server.runPendingJobs();

    expect(server.logLines.join()).toContain('SMTP delivery failed');
    expect(server.logLines.join()).not.toContain(email);
  });
});

describe('a failing push service', () => {
  test('the theft report is still public', async ({ pool, server }) => {
    await createUser(pool, { pushOptIn: true });
    vi.spyOn(server.pushService, 'send').mockRejectedValue(new Error('push failed'));
    const watch = await createVerifiedWatch(pool);

    await sendTheftReport(server, watch).expect(200);
    await server.runPendingJobs();

    expect((await sendCheck(server, watch)).body.result).toBe('stolen');
  });

  test('the alert is retried and counts once toward the cap', async ({ pool, server }) => {
    await createUser(pool, { pushOptIn: true });
    vi.spyOn(server.pushService, 'send').mockRejectedValueOnce(new Error('push failed'));
    await sendTheftReport(server, await createVerifiedWatch(pool)).expect(200);
    await server.runPendingJobs();

    await retryFailedJobs(pool, server);

    expect(server.pushService.sends).toHaveLength(1);
    const { rows } = await pool.query('SELECT push_count FROM daily_push_counts');
    expect(rows).toEqual([{ push_count: 1 }]);
  });
});
