import type { Response } from 'supertest';
import { describe, expect } from 'vitest';
import { loadDevConfig } from '../../dev/config.js';
import { createUser } from '../../dev/factories/users.js';
import { createServerClient } from '../support/client.js';
import { test } from '../support/fixtures.js';
import { getOperation, sendRequest } from './operations.js';
import { prepareRequest } from './requests/index.js';

const CHECK_PATH = '/check?brand=Omega&serial=AB1234CD';
const wrongLogin = { email: 'owner@lugmark.test', password: 'wrong-password' };

const RATE_LIMITS = [
  {
    variable: 'RATE_LIMIT_LOOKUPS_PER_MINUTE',
    defaultRate: 60,
    operationId: 'checkWatch',
    unit: 'checks a minute',
  },
  {
    variable: 'RATE_LIMIT_LOOKUPS_PER_DAY',
    defaultRate: 600,
    operationId: 'checkWatch',
    unit: 'checks a day',
  },
  {
    variable: 'RATE_LIMIT_FAILED_LOGINS_PER_EMAIL',
    defaultRate: 10,
    operationId: 'createSession',
    body: wrongLogin,
    unit: 'failed sign-ins in 15 minutes',
  },
  {
    variable: 'RATE_LIMIT_FAILED_LOGINS_PER_ADDRESS',
    defaultRate: 100,
    operationId: 'createSession',
    body: wrongLogin,
    unit: 'failed sign-ins from this network in 15 minutes',
  },
  {
    variable: 'RATE_LIMIT_WRONG_PASSWORDS_PER_USER',
    defaultRate: 5,
    operationId: 'reauthenticateUser',
    body: wrongLogin,
    unit: 'wrong passwords in 15 minutes',
  },
  {
    variable: 'RATE_LIMIT_SIGNUPS_PER_HOUR',
    defaultRate: 20,
    operationId: 'createAccount',
    unit: 'sign-ups an hour',
  },
  {
    variable: 'RATE_LIMIT_RESETS_PER_HOUR',
    defaultRate: 5,
    operationId: 'requestPasswordReset',
    unit: 'reset codes an hour',
  },
  {
    variable: 'RATE_LIMIT_POSTS_PER_HOUR',
    defaultRate: 60,
    operationId: 'createThread',
    unit: 'posts an hour',
  },
  {
    variable: 'RATE_LIMIT_REPORTS_PER_DAY',
    defaultRate: 30,
    operationId: 'createReport',
    unit: 'reports a day',
  },
  {
    variable: 'RATE_LIMIT_UPLOADS_PER_DAY',
    defaultRate: 100,
    operationId: 'addProof',
    unit: 'uploads a day',
  },
];

function listLimitedResponses(responses: Response[]) {
  return responses.filter(({ status }) => status === 429);
}

describe.for(RATE_LIMITS)('$variable', ({ variable, defaultRate, operationId, body, unit }) => {
  test(`defaults to ${defaultRate}`, () => {
    expect(loadDevConfig({ [variable]: '' })).toHaveProperty(variable, defaultRate);
  });

  test('refuses the simultaneous requests past it by name', async ({ startServer }) => {
    const server = await startServer({ variables: { [variable]: '2' } });
    const operation = getOperation(operationId);
    const { input, user } = await prepareRequest(server, operation);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () =>
        sendRequest(server, operation, { ...input, body: body ?? input.body }, user),
      ),
    );

    const limitedResponses = listLimitedResponses(responses);
    expect(limitedResponses).toHaveLength(3);
    expect(limitedResponses[0].body.error.message).toContain(`2 ${unit}`);
    expect(limitedResponses[0].headers['retry-after']).toMatch(/^[1-9]\d*$/);
  });
});

describe('the lookup limit', () => {
  const variables = { RATE_LIMIT_LOOKUPS_PER_DAY: '1' };

  test.for([
    { path: '/check?code=ABCDEFGH23', status: 429 },
    { path: '/c/ABCDEFGH23', status: 429 },
    { path: '/ledger?brand=Omega&q=AB1234CD', status: 429 },
    { path: '/ledger?q=Omega', status: 200 },
  ])(
    'once checks have reached it, GET $path gives $status',
    async ({ path, status }, { startServer }) => {
      const client = createServerClient(await startServer({ variables }));
      await client.get(CHECK_PATH).expect(200);

      await client.get(path).expect(status);
    },
  );

  test('a forged X-Forwarded-For does not evade it by default', async ({ startServer }) => {
    const client = createServerClient(await startServer({ variables }));
    await client.get(CHECK_PATH).set('X-Forwarded-For', '192.0.2.1').expect(200);

    await client.get(CHECK_PATH).set('X-Forwarded-For', '192.0.2.2').expect(429);
  });

  test.for([
    { first: '192.0.2.1', second: '192.0.2.2', status: 200 },
    { first: '192.0.2.1', second: '192.0.2.2, 192.0.2.1', status: 429 },
    { first: '192.0.2.1', second: '::ffff:192.0.2.1', status: 429 },
    { first: '2001:db8:0:1::1', second: '2001:db8:0:1:ffff::2', status: 429 },
    { first: '2001:db8:0:1::1', second: '2001:db8:0:2::1', status: 200 },
    { first: 'fe80::1%eth0.5', second: 'fe80::2%br-lan', status: 429 },
  ])(
    'behind a proxy, $second after $first gives $status',
    async ({ first, second, status }, { startServer }) => {
      const server = await startServer({ variables: { ...variables, TRUST_PROXY_HOPS: '1' } });
      const client = createServerClient(server);
      await client.get(CHECK_PATH).set('X-Forwarded-For', first).expect(200);

      await client.get(CHECK_PATH).set('X-Forwarded-For', second).expect(status);
    },
  );
});

describe('the limits on wrong passwords', () => {
  test('a successful sign-in does not count', async ({ pool, startServer }) => {
    const server = await startServer({ variables: { RATE_LIMIT_FAILED_LOGINS_PER_EMAIL: '1' } });
    const { email, password } = await createUser(pool);
    await createServerClient(server).post('/auth/login').send({ email, password }).expect(200);

    await createServerClient(server).post('/auth/login').send({ email, password }).expect(200);
  });

  test('reauthentication and password change share one count', async ({ pool, startServer }) => {
    const server = await startServer({ variables: { RATE_LIMIT_WRONG_PASSWORDS_PER_USER: '1' } });
    const user = await createUser(pool);
    const client = createServerClient(server, user);
    await client.post('/auth/reauthenticate').send({ password: 'wrong-password' }).expect(403);

    await client
      .put('/me/password')
      .send({ currentPassword: user.password, newPassword: 'another-password' })
      .expect(429);
  });
});

describe('the attempts of a reset code', () => {
  test.for([
    { wrongAttemptCount: 4, status: 200 },
    { wrongAttemptCount: 5, status: 400 },
  ])(
    'after $wrongAttemptCount simultaneous wrong ones, the code gives $status',
    async ({ wrongAttemptCount, status }, { server }) => {
      const operation = getOperation('confirmPasswordReset');
      const { input } = await prepareRequest(server, operation);
      const wrongInput = { body: { ...input.body, code: '00000000' } };
      await Promise.all(
        Array.from({ length: wrongAttemptCount }, () => sendRequest(server, operation, wrongInput)),
      );

      await sendRequest(server, operation, input).expect(status);
    },
  );
});
