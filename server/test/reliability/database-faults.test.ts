import { describe, expect } from 'vitest';
import { createUser } from '../../dev/factories/users.js';
import { createStolenWatch, createVerifiedWatch } from '../../dev/factories/watches.js';
import { createServerClient } from '../support/client.js';
import { test } from './fixtures.js';
import { subscribeToLedger } from './ledger-subscription.js';
import { sendCheck, sendTheftReport } from './requests.js';
import { waitForBlockedStatements, waitUntil } from './wait-until.js';

describe('dropped database connections', () => {
  test.for([
    '/check?brand=Omega&serial=AB1234CD',
    '/check?code=ABCDEFGH23',
    '/c/ABCDEFGH23',
    '/ledger?brand=Omega&q=AB1234CD',
    '/health/ready',
  ])('GET %s gives 503 and no result', async (path, { proxy, startServer }) => {
    const server = await startServer({ variables: { DATABASE_URL: proxy.url } });
    proxy.dropConnections();

    const { body } = await createServerClient(server).get(path).expect(503);

    expect(body).toEqual({ error: { code: 'service_unavailable', message: expect.any(String) } });
  });

  test('a member gets 503, not the 401 that signs out', async ({ pool, proxy, startServer }) => {
    const server = await startServer({ variables: { DATABASE_URL: proxy.url } });
    const client = createServerClient(server, await createUser(pool));
    proxy.dropConnections();

    await client.get('/me').expect(503);
  });

  test('checks work again once the database is back', async ({ pool, proxy, startServer }) => {
    const server = await startServer({ variables: { DATABASE_URL: proxy.url } });
    const watch = await createStolenWatch(pool);
    proxy.dropConnections();
    await sendCheck(server, watch).expect(503);

    proxy.acceptConnections();

    expect((await sendCheck(server, watch)).body.result).toBe('stolen');
  });

  test('the feed sends resync, then new reports', async ({ pool, proxy, startServer }) => {
    const server = await startServer({ variables: { DATABASE_URL: proxy.url } });
    const subscription = await subscribeToLedger(server);
    proxy.dropConnections();
    await waitUntil(() => server.logLines.filter((line) => line.includes('LISTEN')).length > 1);

    proxy.acceptConnections();
    await subscription.waitForEvent('resync');
    await sendTheftReport(server, await createVerifiedWatch(pool)).expect(200);
    await subscription.waitForEvent('reported');

    expect(subscription.events.map((event) => event.type)).toEqual(['resync', 'reported']);
  });

  test('an interrupted theft report writes nothing', async ({ pool, server, transaction }) => {
    const watch = await createVerifiedWatch(pool);
    await transaction.query('LOCK pending_alerts');
    const status = sendTheftReport(server, watch).then((response) => response.status);
    await waitForBlockedStatements(pool);

    await pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );

    expect(await status).toBe(503);
    const { body } = await createServerClient(server, watch.owner).get(`/watches/${watch.id}`);
    expect(body).toMatchObject({ status: 'verified', theftReport: null });
  });
});

describe('a database that stops answering', () => {
  const timeout = { DATABASE_TIMEOUT_MS: '1500' };

  test('a check gives 503 instead of waiting', async ({ pool, proxy, startServer }) => {
    const server = await startServer({ variables: { DATABASE_URL: proxy.url, ...timeout } });
    const watch = await createStolenWatch(pool);
    proxy.stallConnections();

    await sendCheck(server, watch).expect(503);
  });

  test('the pool replaces its stalled connections', async ({ pool, proxy, startServer }) => {
    const server = await startServer({ variables: { DATABASE_URL: proxy.url, ...timeout } });
    const watch = await createStolenWatch(pool);
    proxy.stallConnections();

    proxy.acceptConnections();

    expect(await waitUntil(async () => (await sendCheck(server, watch)).body.result)).toBe(
      'stolen',
    );
  });

  test('the feed replaces its stalled connection', async ({ proxy, startServer }) => {
    const server = await startServer({ variables: { DATABASE_URL: proxy.url, ...timeout } });
    const subscription = await subscribeToLedger(server);
    proxy.stallConnections();

    proxy.acceptConnections();

    expect(await subscription.waitForEvent('resync')).toEqual({ type: 'resync' });
  });

  test('a write that waits for a lock gives 503', async ({ pool, startServer, transaction }) => {
    const server = await startServer({ variables: timeout });
    const watch = await createVerifiedWatch(pool);
    await transaction.query('SELECT FROM watches FOR UPDATE');

    await sendTheftReport(server, watch).expect(503);
  });
});
