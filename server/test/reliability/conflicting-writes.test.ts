import type pg from 'pg';
import type { Test } from 'supertest';
import { describe, expect } from 'vitest';
import { createModerator, createUser } from '../../dev/factories/users.js';
import { createVerifiedWatch, createWatch } from '../../dev/factories/watches.js';
import { updatePasswordHash } from '../../src/features/accounts/queries.js';
import { deleteUserSessions } from '../../src/features/accounts/sessions.js';
import { payForWatch } from '../support/api-actions.js';
import { test } from './fixtures.js';
import { sendCheck, sendTheftReport } from './requests.js';
import { waitForBlockedStatements } from './wait-until.js';

const reasonBody = { reason: 'The papers belong to another watch.' };

/** Queues `requests` in order behind the locks of `transaction`, commits, and returns their statuses. */
async function raceRequests(pool: pg.Pool, transaction: pg.PoolClient, requests: Test[]) {
  const statuses: Promise<number>[] = [];
  for (const request of requests) {
    statuses.push(request.then(({ status }) => status));
    await waitForBlockedStatements(pool, statuses.length);
  }
  await transaction.query('COMMIT');
  return Promise.all(statuses);
}

async function raceForWatches(pool: pg.Pool, transaction: pg.PoolClient, requests: Test[]) {
  await transaction.query('SELECT FROM watches FOR UPDATE');
  return raceRequests(pool, transaction, requests);
}

describe('a watch reads stolen when its theft report races with', () => {
  test('its deletion', async ({ pool, server, createClient, transaction }) => {
    const watch = await createVerifiedWatch(pool);

    const statuses = await raceForWatches(pool, transaction, [
      sendTheftReport(server, watch),
      createClient(watch.owner).delete(`/watches/${watch.id}`),
    ]);

    expect(statuses).toEqual([200, 409]);
    expect((await sendCheck(server, watch)).body.result).toBe('stolen');
  });

  test('its revocation', async ({ pool, server, createClient, transaction }) => {
    const watch = await createVerifiedWatch(pool);
    const moderator = createClient(await createModerator(pool));

    const statuses = await raceForWatches(pool, transaction, [
      sendTheftReport(server, watch),
      moderator.post(`/moderation/watches/${watch.id}/revoke`).send(reasonBody),
    ]);

    expect(statuses).toEqual([200, 409]);
    expect((await sendCheck(server, watch)).body.result).toBe('stolen');
  });

  test('the deletion of the account', async ({ pool, server, createClient, transaction }) => {
    const watch = await createVerifiedWatch(pool);

    await raceForWatches(pool, transaction, [
      sendTheftReport(server, watch, 'MET-7741'),
      createClient(watch.owner).delete('/me'),
    ]);

    expect((await sendCheck(server, watch)).body.result).toBe('stolen');
    const { rows } = await pool.query('SELECT watch_id, police_ref FROM theft_reports');
    expect(rows).toEqual([{ watch_id: null, police_ref: null }]);
  });
});

describe('simultaneous different requests', () => {
  test('of two owners who pay for one serial, one is disputed', async ({
    pool,
    createClient,
    transaction,
  }) => {
    const options = { serial: 'AB1234CD', status: 'pending_payment' };
    const watches = [await createWatch(pool, options), await createWatch(pool, options)];

    await raceForWatches(
      pool,
      transaction,
      watches.map((watch) => payForWatch(createClient(watch.owner), watch)),
    );

    const { rows } = await pool.query(
      `SELECT is_disputed FROM watches WHERE status = 'pending_review' ORDER BY is_disputed`,
    );
    expect(rows).toEqual([{ is_disputed: false }, { is_disputed: true }]);
  });

  test('of two approvals for one serial, one succeeds', async ({
    pool,
    createClient,
    transaction,
  }) => {
    const options = { serial: 'AB1234CD', status: 'pending_review', isDisputed: true };
    const watches = [await createWatch(pool, options), await createWatch(pool, options)];
    const moderator = createClient(await createModerator(pool));

    const statuses = await raceForWatches(
      pool,
      transaction,
      watches.map(({ id }) => moderator.post(`/moderation/watches/${id}/approve`)),
    );

    expect(statuses.sort()).toEqual([204, 409]);
  });

  test('the request that loses a deadlock gives 409', async ({
    pool,
    createClient,
    transaction,
  }) => {
    const watch = await createWatch(pool, { status: 'pending_payment' });
    const client = createClient(watch.owner);

    // The payment locks the watch and then the user. The deletion locks them in the other order.
    const statuses = await raceForWatches(pool, transaction, [
      payForWatch(client, watch),
      client.delete('/me'),
    ]);

    expect(statuses.filter((status) => status >= 400)).toEqual([409]);
  });
});

describe('while a password reset commits', () => {
  async function beginPasswordReset(transaction: pg.PoolClient, user: { id: string }) {
    await transaction.query('SELECT FROM users FOR UPDATE');
    await updatePasswordHash(transaction, user.id, 'hash of the new password');
    await deleteUserSessions(transaction, user.id);
  }

  test('the old password starts no session', async ({ pool, visitor, transaction }) => {
    const { email, password, ...user } = await createUser(pool);
    await beginPasswordReset(transaction, user);

    const request = visitor.post('/auth/login').send({ email, password });

    expect(await raceRequests(pool, transaction, [request])).toEqual([401]);
  });

  test('the old password cannot replace the new one', async ({
    pool,
    createClient,
    transaction,
  }) => {
    const user = await createUser(pool);
    await beginPasswordReset(transaction, user);

    const request = createClient(user)
      .put('/me/password')
      .send({ currentPassword: user.password, newPassword: 'another-password' });

    expect(await raceRequests(pool, transaction, [request])).toEqual([403]);
  });
});
