import type pg from 'pg';
import { describe, expect } from 'vitest';
import { createUser, type FactoryUser } from '../../../dev/factories/users.js';
import { createVerifiedWatch, type FactoryWatch } from '../../../dev/factories/watches.js';
import { sendAlertsJob } from '../../../src/features/alerts/jobs.js';
import { reportTheft } from '../../support/api-actions.js';
import { test as baseTest } from '../../support/role-fixtures.js';
import type { TestServer } from '../../support/test-server.js';

interface AlertFixtures {
  subscriber: FactoryUser;
  /** Reports `reportCount` new watches of `user` stolen. */
  reportThefts: (reportCount: number) => Promise<FactoryWatch[]>;
}

const test = baseTest.extend<AlertFixtures>({
  subscriber: async ({ pool }, use) => use(await createUser(pool, { pushOptIn: true })),
  reportThefts: ({ pool, user, member }, use) =>
    use((reportCount) =>
      Promise.all(
        Array.from({ length: reportCount }, async () => {
          const watch = await createVerifiedWatch(pool, { owner: user });
          await reportTheft(member, watch).expect(200);
          return watch;
        }),
      ),
    ),
});

/** Runs the pending jobs, and returns the payloads that they send to `user`. */
async function deliverPushes(server: TestServer, user: FactoryUser) {
  await server.runPendingJobs();
  return server.pushService.sends
    .splice(0)
    .filter(({ userIds }) => userIds.includes(user.id))
    .map(({ payload }) => payload);
}

/** Moves the stored days back by one, and queues the job as its schedule does. */
async function advanceOneDay(pool: pg.Pool) {
  await pool.query('DELETE FROM daily_push_counts WHERE day < get_utc_date()');
  await pool.query('UPDATE daily_push_counts SET day = day - 1');
  await pool.query('UPDATE pending_alerts SET deferred_on = deferred_on - 1');
  await sendAlertsJob.enqueueJob(pool, {});
}

function buildExpectedDigest(reportCount: number) {
  return { title: expect.stringMatching(`^${reportCount} more`), data: { theftReportId: null } };
}

describe('an alert', () => {
  test('holds what the ledger shows, and opens its entry', async ({
    pool,
    user,
    member,
    server,
    subscriber,
  }) => {
    const watch = await createVerifiedWatch(pool, { owner: user, serial: 'AB1234CD' });

    const { body } = await reportTheft(member, watch, { region: 'Lyon', policeRef: 'CAD 4471' });

    expect(await deliverPushes(server, subscriber)).toEqual([
      {
        title: 'Reported stolen: Omega Seamaster',
        body: 'AB••••CD · Lyon',
        data: { theftReportId: body.theftReport.id },
      },
    ]);
  });

  test('does not reach a user who opted out', async ({
    server,
    subscriber,
    createClient,
    reportThefts,
  }) => {
    await createClient(subscriber).patch('/me').send({ pushOptIn: false }).expect(200);

    await reportThefts(1);

    expect(await deliverPushes(server, subscriber)).toEqual([]);
  });

  test('does not reach the reporting owner', async ({ user, member, server, reportThefts }) => {
    await member.patch('/me').send({ pushOptIn: true }).expect(200);

    await reportThefts(1);

    expect(await deliverPushes(server, user)).toEqual([]);
  });

  test('is not repeated by a retry of the report', async ({
    member,
    server,
    subscriber,
    reportThefts,
  }) => {
    const [watch] = await reportThefts(1);
    await deliverPushes(server, subscriber);

    await reportTheft(member, watch).expect(200);

    expect(await deliverPushes(server, subscriber)).toEqual([]);
  });

  test('is dropped when the watch is recovered first', async ({
    member,
    server,
    subscriber,
    reportThefts,
  }) => {
    const [watch] = await reportThefts(1);

    await member.post(`/watches/${watch.id}/recovered`).expect(200);

    expect(await deliverPushes(server, subscriber)).toEqual([]);
  });

  test('reaches each of 2,500 subscribers once', async ({ pool, server, reportThefts }) => {
    const { rows } = await pool.query(
      `INSERT INTO users (email, password_hash, display_name, push_opt_in)
       SELECT index || '@lugmark.test', '', 'Subscriber', true FROM generate_series(1, 2500) index
       RETURNING id`,
    );

    await reportThefts(1);
    await server.runPendingJobs();

    const recipientIds = server.pushService.sends.flatMap(({ userIds }) => userIds);
    expect(recipientIds.sort()).toEqual(rows.map((row) => row.id).sort());
  });
});

describe('the daily cap', () => {
  test('25 reports give 20 pushes, one digest of 5 the next day, then nothing', async ({
    pool,
    server,
    subscriber,
    reportThefts,
  }) => {
    await reportThefts(25);
    expect(await deliverPushes(server, subscriber)).toHaveLength(20);

    await advanceOneDay(pool);
    expect(await deliverPushes(server, subscriber)).toMatchObject([buildExpectedDigest(5)]);

    await advanceOneDay(pool);
    expect(await deliverPushes(server, subscriber)).toEqual([]);
  });

  test('the digest is the first of the next day’s 20', async ({
    pool,
    server,
    subscriber,
    reportThefts,
  }) => {
    await reportThefts(21);
    await deliverPushes(server, subscriber);
    await advanceOneDay(pool);
    await reportThefts(20);

    const payloads = await deliverPushes(server, subscriber);

    expect(payloads).toHaveLength(20);
    expect(payloads[0]).toMatchObject(buildExpectedDigest(1));
  });

  test('the digest counts only reports that are still open', async ({
    pool,
    member,
    server,
    subscriber,
    reportThefts,
  }) => {
    await reportThefts(20);
    const [deferredWatch] = await reportThefts(3);
    await deliverPushes(server, subscriber);

    await member.post(`/watches/${deferredWatch.id}/recovered`).expect(200);
    await advanceOneDay(pool);

    expect(await deliverPushes(server, subscriber)).toMatchObject([buildExpectedDigest(2)]);
  });

  test('two servers share one cap', async ({ server, startServer, subscriber, reportThefts }) => {
    const servers = [server, await startServer()];
    await reportThefts(25);

    const payloads = await Promise.all(
      servers.map((instance) => deliverPushes(instance, subscriber)),
    );

    expect(payloads.flat()).toHaveLength(20);
  });
});

test('PUT /me/push-token registers the token for the caller', async ({ user, member, server }) => {
  const device = { token: 'device-token', platform: 'ios' };

  await member.put('/me/push-token').send(device).expect(204);

  expect(server.pushService.tokens).toMatchObject([{ ...device, userId: user.id }]);
});
