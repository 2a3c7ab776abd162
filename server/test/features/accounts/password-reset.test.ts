import { describe, expect } from 'vitest';
import type { FactoryUser } from '../../../dev/factories/users.js';
import { createServerClient, type Client } from '../../support/client.js';
import { test as baseTest } from '../../support/role-fixtures.js';
import type { TestServer } from '../../support/test-server.js';

interface Reset {
  email: string;
  code: string;
}

async function requestReset(server: TestServer, { email }: FactoryUser): Promise<Reset> {
  await createServerClient(server).post('/auth/reset').send({ email }).expect(204);
  await server.runPendingJobs();
  const [code] = server.sentMail.at(-1)!.text.match(/\b\d{8}\b/)!;
  return { email, code };
}

function confirmReset(client: Client, reset: Reset) {
  return client.post('/auth/reset/confirm').send({ ...reset, password: 'a new password' });
}

function corruptCode({ email, code }: Reset): Reset {
  return { email, code: (code.startsWith('1') ? '2' : '1') + code.slice(1) };
}

const test = baseTest.extend<{ reset: Reset }>({
  reset: async ({ server, user }, use) => use(await requestReset(server, user)),
});

describe('a reset code', () => {
  test('is stored hashed', async ({ pool, reset }) => {
    const { rows } = await pool.query('SELECT * FROM password_reset_codes');

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(reset.code);
  });

  test('works once', async ({ visitor, reset }) => {
    await confirmReset(visitor, reset).expect(200);

    await confirmReset(visitor, reset).expect(400);
  });

  test('ends all sessions when it is used', async ({ visitor, member, reset }) => {
    await confirmReset(visitor, reset).expect(200);

    await member.get('/me').expect(401);
  });

  test.for([
    [14, 200],
    [15, 400],
  ])('that is %i minutes old gives %i', async ([ageMinutes, status], { pool, visitor, reset }) => {
    await pool.query(
      'UPDATE password_reset_codes SET expires_at = expires_at - make_interval(mins => $1)',
      [ageMinutes],
    );

    await confirmReset(visitor, reset).expect(status);
  });

  test.for([
    [4, 200],
    [5, 400],
  ])('after %i wrong attempts gives %i', async ([attemptCount, status], { visitor, reset }) => {
    for (let index = 0; index < attemptCount; index += 1) {
      await confirmReset(visitor, corruptCode(reset)).expect(400);
    }

    await confirmReset(visitor, reset).expect(status);
  });

  test('is replaced by a newer one', async ({ server, user, visitor, reset }) => {
    const newerReset = await requestReset(server, user);

    await confirmReset(visitor, reset).expect(400);
    await confirmReset(visitor, newerReset).expect(200);
  });

  test('that is wrong gets the same response as an unknown address', async ({ visitor, reset }) => {
    const { body } = await confirmReset(visitor, corruptCode(reset)).expect(400);

    await confirmReset(visitor, { ...reset, email: 'nobody@lugmark.test' }).expect(400, body);
  });
});
