import { describe, expect, vi } from 'vitest';
import { createUser } from '../../dev/factories/users.js';
import { createStolenWatch, createVerifiedWatch } from '../../dev/factories/watches.js';
import { insertPendingAlert } from '../../src/features/alerts/queries.js';
import { sendMailJob } from '../../src/jobs/send-mail.js';
import { test } from './fixtures.js';
import { sendTheftReport } from './requests.js';
import { waitForEmptyJobQueue, waitUntil } from './wait-until.js';

const mail = { recipient: 'owner@lugmark.test', subject: 'Subject', text: 'Text' };

describe('the job runner', () => {
  test('sends alerts after an outage', async ({ pool, proxy, startServerWithJobs }) => {
    const server = await startServerWithJobs({ variables: { DATABASE_URL: proxy.url } });
    const subscriber = await createUser(pool, { pushOptIn: true });
    proxy.dropConnections();
    await waitUntil(() => server.logLines.some((line) => line.includes('job runner failed')));

    proxy.acceptConnections();
    await sendTheftReport(server, await createVerifiedWatch(pool)).expect(200);

    const { userIds } = await waitUntil(() => server.pushService.sends[0]);
    expect(userIds).toEqual([subscriber.id]);
  });

  test('retries a job that failed during an outage', async ({
    pool,
    proxy,
    startServerWithJobs,
  }) => {
    const sendMail = vi.fn().mockImplementationOnce(async () => {
      proxy.dropConnections();
      throw new Error('network is unreachable');
    });
    const server = await startServerWithJobs({
      variables: { DATABASE_URL: proxy.url },
      services: { mailer: { sendMail } },
    });
    await sendMailJob.enqueueJob(pool, mail);
    await waitUntil(() => server.logLines.some((line) => line.includes('job runner failed')));

    proxy.acceptConnections();

    await waitForEmptyJobQueue(pool);
    expect(sendMail).toHaveBeenCalledTimes(2);
  });

  test('sends a pending alert that has no job', async ({ pool, startServerWithJobs }) => {
    await createUser(pool, { pushOptIn: true });
    const { theftReportId } = await createStolenWatch(pool);
    await insertPendingAlert(pool, theftReportId);

    const server = await startServerWithJobs();

    const { payload } = await waitUntil(() => server.pushService.sends[0]);
    expect(payload.data).toEqual({ theftReportId });
  });
});
