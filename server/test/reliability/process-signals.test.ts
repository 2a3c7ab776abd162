import { once } from 'node:events';
import { Agent } from 'node:http';
import { connect } from 'node:net';
import type pg from 'pg';
import { describe, expect } from 'vitest';
import { createUser } from '../../dev/factories/users.js';
import { createVerifiedWatch, type FactoryWatch } from '../../dev/factories/watches.js';
import { createServerClient } from '../support/client.js';
import { test } from './fixtures.js';
import { subscribeToLedger } from './ledger-subscription.js';
import { sendCheck, sendTheftReport } from './requests.js';
import type { ServerProcess } from './server-process.js';
import { waitForBlockedStatements, waitUntil } from './wait-until.js';

/** Below the daily cap of 20 pushes. */
const REPORT_COUNT = 18;
const ACKNOWLEDGED_COUNT_AT_KILL = 6;

/** Kills `serverProcess` while theft reports are in flight, and returns the acknowledged ones. */
async function killDuringTheftReports(pool: pg.Pool, serverProcess: ServerProcess) {
  const watches = await Promise.all(
    Array.from({ length: REPORT_COUNT }, () => createVerifiedWatch(pool)),
  );
  const server = await serverProcess.waitForListening();
  const reports: { watch: FactoryWatch; id: string }[] = [];
  await Promise.allSettled(
    watches.map(async (watch) => {
      const { body } = await sendTheftReport(server, watch).expect(200);
      reports.push({ watch, id: body.theftReport.id });
      if (reports.length === ACKNOWLEDGED_COUNT_AT_KILL) serverProcess.sendSignal('SIGKILL');
    }),
  );
  await serverProcess.waitForExit();
  return reports;
}

/** PostgreSQL ends the transaction of a killed client only when its statement returns. */
function waitForReleasedAlertLock(pool: pg.Pool) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_locks JOIN pg_stat_activity USING (pid)
       WHERE datname = current_database() AND locktype = 'advisory'`,
    );
    return rowCount === 0;
  });
}

describe('SIGKILL during a stream of theft reports', () => {
  test('every acknowledged watch reads stolen', async ({ pool, server, spawnServer }) => {
    const reports = await killDuringTheftReports(pool, spawnServer());

    const responses = await Promise.all(reports.map(({ watch }) => sendCheck(server, watch)));

    expect(responses.map(({ body }) => body.result)).toEqual(reports.map(() => 'stolen'));
  });

  test('the next server sends their alerts', async ({
    pool,
    spawnServer,
    startServerWithJobs,
    transaction,
  }) => {
    await createUser(pool, { pushOptIn: true });
    // The lock suspends the alert job, so the process dies while it holds that job.
    await transaction.query('LOCK daily_push_counts');
    const reports = await killDuringTheftReports(pool, spawnServer());
    await transaction.query('COMMIT');
    await waitForReleasedAlertLock(pool);

    const { pushService } = await startServerWithJobs();
    await waitUntil(async () => (await pool.query('SELECT FROM pending_alerts')).rowCount === 0);

    expect(pushService.sends.map(({ payload }) => payload.data.theftReportId)).toEqual(
      expect.arrayContaining(reports.map(({ id }) => id)),
    );
  });
});

describe('SIGTERM', () => {
  test('a request in flight finishes and ends its connection', async ({
    pool,
    spawnServer,
    transaction,
  }) => {
    const serverProcess = spawnServer();
    const server = await serverProcess.waitForListening();
    const watch = await createVerifiedWatch(pool);
    await transaction.query('SELECT FROM watches FOR UPDATE');
    const request = sendTheftReport(server, watch).agent(new Agent({ keepAlive: true }));
    const response = request.then(({ status, headers }) => ({ status, headers }));
    await waitForBlockedStatements(pool);

    serverProcess.sendSignal('SIGTERM');
    await waitUntil(() => serverProcess.listLogEntries('server stopping')[0]);
    // npm forwards the signal that its process group has already received.
    serverProcess.sendSignal('SIGTERM');
    await transaction.query('COMMIT');

    expect(await response).toMatchObject({ status: 200, headers: { connection: 'close' } });
    expect(await serverProcess.waitForExit()).toEqual({ exitCode: 0, stderr: '' });
  });

  test('idle and WebSocket connections do not delay the exit', async ({ spawnServer }) => {
    const serverProcess = spawnServer();
    const server = await serverProcess.waitForListening();
    const unusedSocket = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
    await once(unusedSocket, 'connect');
    await createServerClient(server)
      .get('/health')
      .agent(new Agent({ keepAlive: true }));
    await subscribeToLedger(server);

    serverProcess.sendSignal('SIGTERM');

    // A shutdown that reaches its timeout exits with code 1.
    expect(await serverProcess.waitForExit()).toEqual({ exitCode: 0, stderr: '' });
    expect(serverProcess.listLogEntries('server stopped')).toHaveLength(1);
  });
});
