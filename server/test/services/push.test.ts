import type pg from 'pg';
import { pino } from 'pino';
import { describe, expect } from 'vitest';
import { createUser } from '../../dev/factories/users.js';
import { createLoggingPushService } from '../../src/services/push.js';
import type { Client } from '../support/client.js';
import { test as baseTest } from '../support/role-fixtures.js';

const test = baseTest.extend({
  server: async ({ pool, startServer }, use) => {
    const pushService = createLoggingPushService(pool, pino({ enabled: false }));
    await use(await startServer({ services: { pushService } }));
  },
});

function registerToken(client: Client) {
  return client.put('/me/push-token').send({ token: 'device-token', platform: 'ios' }).expect(204);
}

async function listTokenUserIds(pool: pg.Pool) {
  const { rows } = await pool.query('SELECT user_id FROM push_tokens');
  return rows.map((row) => row.user_id);
}

describe('the production push service', () => {
  test('stores a token for the last user who registered it', async ({
    pool,
    user,
    member,
    createClient,
  }) => {
    await registerToken(createClient(await createUser(pool)));

    await registerToken(member);

    expect(await listTokenUserIds(pool)).toEqual([user.id]);
  });

  test('deletes the token at sign-out', async ({ pool, member }) => {
    await registerToken(member);

    await member.post('/auth/logout').expect(204);

    expect(await listTokenUserIds(pool)).toEqual([]);
  });
});
