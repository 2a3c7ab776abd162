import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import { describe, expect } from 'vitest';
import { createStolenWatch } from '../../dev/factories/watches.js';
import { listFields } from '../http/fields.js';
import { test } from '../http/fixtures.js';
import { operations, sendRequest, type Operation } from '../http/operations.js';
import { prepareRequest } from '../http/requests/index.js';
import type { TestServer } from '../support/test-server.js';

const REQUEST_COUNT = 3;

/** Each sign-in has its own session, and each reset request mails a code that replaces the last. */
const REPEATABLE_OPERATION_IDS = ['createSession', 'requestPasswordReset'];

const writeOperations = operations.filter(
  ({ method, operationId }) => method !== 'get' && !REPEATABLE_OPERATION_IDS.includes(operationId),
);

/** Counts the queued mails, and the rows of each table except the rate limit counters. */
async function countRows(pool: pg.Pool) {
  const { rows: tables } = await pool.query(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'`,
  );
  const { rows } = await pool.query<Record<string, number>>(
    `SELECT ${tables.map(({ name }) => `(SELECT count(*) FROM ${name}) AS ${name}`).join()},
       (SELECT count(*) FROM graphile_worker.jobs WHERE task_identifier = 'send_mail') AS mails`,
  );
  return rows[0];
}

/** Sends one request `requestCount` times at once, and returns how the row counts changed. */
async function sendSimultaneously(server: TestServer, operation: Operation, requestCount: number) {
  const { input, user } = await prepareRequest(server, operation);
  const hasKey = listFields(operation).some(({ name }) => name === 'idempotencyKey');
  const body = hasKey ? { ...input.body, idempotencyKey: randomUUID() } : input.body;

  const countsBefore = await countRows(server.dependencies.pool);
  const responses = await Promise.all(
    Array.from({ length: requestCount }, () =>
      sendRequest(server, operation, { ...input, body }, user),
    ),
  );
  const countsAfter = await countRows(server.dependencies.pool);
  return {
    statuses: responses.map(({ status }) => status),
    countChanges: Object.keys(countsAfter).map((name) => [
      name,
      countsAfter[name] - countsBefore[name],
    ]),
  };
}

describe('simultaneous identical requests', () => {
  test.for(writeOperations)(
    '$operationId has the effect of one',
    async (operation, { sharedServer }) => {
      // Keeps the rows of summary tables, which only the first or last item would change.
      await createStolenWatch(sharedServer.dependencies.pool);
      const single = await sendSimultaneously(sharedServer, operation, 1);

      const repeated = await sendSimultaneously(sharedServer, operation, REQUEST_COUNT);

      expect(repeated.countChanges).toEqual(single.countChanges);
      expect(Math.min(...repeated.statuses)).toBeLessThan(300);
      expect(Math.max(...repeated.statuses)).toBeLessThan(500);
    },
  );
});
