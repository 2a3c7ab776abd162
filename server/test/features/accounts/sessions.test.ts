import { hash } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createSession } from '../../../src/features/accounts/sessions.js';
import type { Client } from '../../support/client.js';
import { test } from '../../support/role-fixtures.js';
import { expireRecentAuthentication } from '../../support/sessions.js';

const NEW_PASSWORD = 'a new password';

function sendLogin(client: Client, email: string, password: string) {
  return client.post('/auth/login').send({ email, password });
}

function changePassword(client: Client, currentPassword: string) {
  return client.put('/me/password').send({ currentPassword, newPassword: NEW_PASSWORD });
}

describe('sign-in', () => {
  test('the address ignores case and surrounding spaces', async ({ user, visitor }) => {
    const { body } = await sendLogin(
      visitor,
      ` ${user.email.toUpperCase()} `,
      user.password,
    ).expect(200);

    expect(body.user.id).toBe(user.id);
  });

  test('a wrong password and an unknown address get the same response', async ({
    user,
    visitor,
  }) => {
    const { body } = await sendLogin(visitor, user.email, 'wrong password').expect(401);

    await sendLogin(visitor, 'nobody@lugmark.test', 'wrong password').expect(401, body);
  });

  test('a sign-in counts as a recent password entry', async ({ user, visitor, createClient }) => {
    const { body: session } = await sendLogin(visitor, user.email, user.password);

    await createClient(session).delete('/me').expect(204);
  });
});

describe('sessions', () => {
  test('the token is stored as its hash', async ({ pool, user }) => {
    const { rows } = await pool.query('SELECT token_hash FROM sessions');

    expect(rows[0].token_hash.toString('hex')).toBe(hash('sha256', user.token));
  });

  test('an expired session is refused', async ({ pool, member }) => {
    await pool.query(`UPDATE sessions SET expires_at = now() - interval '1 second'`);

    await member.get('/me').expect(401);
  });

  test('an ended session does not prevent a check', async ({ member }) => {
    await member.post('/auth/logout').expect(204);

    await member.get('/check?brand=Omega&serial=512348').expect(200);
  });

  test('sign-out ends only its own session', async ({ pool, user, member, createClient }) => {
    const otherDevice = createClient({ token: await createSession(pool, user.id) });

    await member.post('/auth/logout').expect(204);

    await member.get('/me').expect(401);
    await otherDevice.get('/me').expect(200);
  });
});

describe('reauthentication', () => {
  test('the right password allows a sensitive action again', async ({ pool, user, member }) => {
    await expireRecentAuthentication(pool, user);

    await member.post('/auth/reauthenticate').send({ password: user.password }).expect(204);

    await member.delete('/me').expect(204);
  });

  test('a wrong password is 403, which does not sign the app out', async ({ member }) => {
    await member.post('/auth/reauthenticate').send({ password: 'wrong password' }).expect(403);
  });

  test('a password entry on another device does not count', async ({
    pool,
    user,
    member,
    visitor,
  }) => {
    await expireRecentAuthentication(pool, user);

    await sendLogin(visitor, user.email, user.password).expect(200);

    await member.delete('/me').expect(403);
  });
});

describe('password change', () => {
  test('the new password replaces the old one', async ({ user, member, visitor }) => {
    await changePassword(member, user.password).expect(204);

    await sendLogin(visitor, user.email, user.password).expect(401);
    await sendLogin(visitor, user.email, NEW_PASSWORD).expect(200);
  });

  test('a wrong current password changes nothing', async ({ user, member, visitor }) => {
    await changePassword(member, 'wrong password').expect(403);

    await sendLogin(visitor, user.email, user.password).expect(200);
  });

  test('only the other sessions end', async ({ pool, user, member, createClient }) => {
    const otherDevice = createClient({ token: await createSession(pool, user.id) });

    await changePassword(member, user.password).expect(204);

    await otherDevice.get('/me').expect(401);
    await member.get('/me').expect(200);
  });
});
