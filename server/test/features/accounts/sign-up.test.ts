import { describe, expect } from 'vitest';
import { getBody } from '../../support/api-reads.js';
import type { Client } from '../../support/client.js';
import { test } from '../../support/role-fixtures.js';

const account = { email: 'elena@lugmark.test', password: 'correct horse', displayName: 'Elena' };

function createAccount(client: Client, fields: object = {}) {
  return client.post('/auth/signup').send({ ...account, ...fields });
}

describe('POST /auth/signup', () => {
  test('a new account is a signed-in member without pushes', async ({ visitor, createClient }) => {
    const { body: session } = await createAccount(visitor).expect(201);

    expect(await getBody(createClient(session), '/me')).toMatchObject({
      id: session.user.id,
      displayName: 'Elena',
      role: 'member',
      pushOptIn: false,
    });
  });

  test('the request cannot choose its role', async ({ visitor }) => {
    const { body } = await createAccount(visitor, { role: 'moderator' });

    expect(body.user.role).toBe('member');
  });

  test('an address that differs only by case and spaces is in use', async ({ visitor }) => {
    await createAccount(visitor).expect(201);

    const { body } = await createAccount(visitor, { email: ' Elena@Lugmark.TEST ' }).expect(409);

    expect(body.error.code).toBe('email_in_use');
  });

  test('the password is stored as an Argon2id hash', async ({ pool, visitor }) => {
    await createAccount(visitor).expect(201);

    const { rows } = await pool.query('SELECT password_hash FROM users');

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  test.for([8, 128])(
    'a password of %i characters can be used to sign in',
    async (length, { visitor }) => {
      const password = 'é'.repeat(length);
      await createAccount(visitor, { password }).expect(201);

      await visitor.post('/auth/login').send({ email: account.email, password }).expect(200);
    },
  );

  test.for([
    ['password', 7],
    ['password', 129],
    ['displayName', 1],
    ['displayName', 31],
  ] as const)('a %s of %i characters is refused', async ([fieldName, length], { visitor }) => {
    const { body } = await createAccount(visitor, { [fieldName]: 'x'.repeat(length) }).expect(400);

    expect(Object.keys(body.error.fieldErrors)).toEqual([fieldName]);
  });

  test('a malformed address is refused', async ({ visitor }) => {
    await createAccount(visitor, { email: 'elena@' }).expect(400);
  });
});

describe('PATCH /me', () => {
  test('a change keeps the fields that it omits', async ({ member }) => {
    await member.patch('/me').send({ pushOptIn: true }).expect(200);
    await member.patch('/me').send({ displayName: 'Noor' }).expect(200);

    expect(await getBody(member, '/me')).toMatchObject({ displayName: 'Noor', pushOptIn: true });
  });

  test('a display name cannot hold a check mark', async ({ member }) => {
    await member.patch('/me').send({ displayName: 'Hartwell ✓' }).expect(400);
  });
});
