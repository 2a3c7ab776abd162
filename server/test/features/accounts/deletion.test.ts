import type pg from 'pg';
import { describe, expect } from 'vitest';
import { createBusiness } from '../../../dev/factories/businesses.js';
import {
  createComment,
  createContentReport,
  createFollow,
  createThread,
  hideTarget,
  toAccountTarget,
} from '../../../dev/factories/community.js';
import { createUser, type FactoryUser } from '../../../dev/factories/users.js';
import {
  createStolenWatch,
  createVerifiedWatch,
  createWatch,
} from '../../../dev/factories/watches.js';
import {
  postStoryWithImage,
  uploadDocument,
  uploadLogo,
  uploadProof,
} from '../../support/api-actions.js';
import { checkCode, checkSerial, getBody, listIds } from '../../support/api-reads.js';
import type { Client } from '../../support/client.js';
import { listStoredFiles } from '../../support/images.js';
import { test } from '../../support/role-fixtures.js';
import { expireRecentAuthentication } from '../../support/sessions.js';

type RowFactory = (pool: pg.Pool, user: FactoryUser, member: Client) => Promise<unknown>;

/** Each function creates rows of the user, and no other rows, in the table of its name. */
const rowFactories: Record<string, RowFactory> = {
  sessions: (_pool, { email, password }, member) =>
    member.post('/auth/login').send({ email, password }),
  push_tokens: (pool) =>
    pool.query(`INSERT INTO push_tokens SELECT 'token', 'ios', user_id, id FROM sessions`),
  watches: (pool, owner) => createStolenWatch(pool, { owner }),
  images: async (pool, owner, member) => uploadProof(member, await createWatch(pool, { owner })),
  businesses: (pool, owner) => createBusiness(pool, { owner, brands: ['Omega'] }),
  stories: async (pool, owner, member) => {
    await createBusiness(pool, { owner });
    await postStoryWithImage(member);
  },
  threads: async (pool, author) =>
    createComment(pool, { thread: await createThread(pool, { author }) }),
  comments: (pool, author) => createComment(pool, { author }),
  follows: async (pool, user) => {
    await createFollow(pool, user, await createBusiness(pool));
    await createFollow(pool, await createUser(pool), await createBusiness(pool, { owner: user }));
  },
  blocks: async (pool, user) => {
    const otherUser = await createUser(pool);
    await pool.query('INSERT INTO blocks VALUES ($1, $2), ($2, $1)', [user.id, otherUser.id]);
  },
  content_reports: async (pool, reporter) =>
    createContentReport(pool, await createThread(pool), { reporter }),
  reported_targets: async (pool, author) => {
    await hideTarget(pool, toAccountTarget(author));
    await hideTarget(pool, await createComment(pool, { author }));
  },
};

async function countRows(pool: pg.Pool, tableName: string) {
  const { rowCount } = await pool.query(`SELECT FROM ${tableName}`);
  return rowCount;
}

describe('DELETE /me', () => {
  test.for(Object.entries(rowFactories))(
    'deletes the user’s %s',
    async ([tableName, createRows], { pool, user, member }) => {
      await createRows(pool, user, member);
      expect(await countRows(pool, tableName)).toBeGreaterThan(0);

      await member.delete('/me').expect(204);

      expect(await countRows(pool, tableName)).toBe(0);
    },
  );

  test('deletes the image files', async ({ pool, user, member, server }) => {
    const business = await createBusiness(pool, { owner: user, status: 'applied' });
    await uploadDocument(member, business).expect(201);
    await uploadLogo(member, business).expect(200);
    await uploadProof(member, await createWatch(pool, { owner: user })).expect(201);

    await member.delete('/me').expect(204);
    await server.runPendingJobs();

    expect(await listStoredFiles(server)).toEqual([]);
  });

  test('frees the e-mail address', async ({ user, member, visitor }) => {
    await member.delete('/me').expect(204);

    const { email, password, displayName } = user;
    await visitor.post('/auth/signup').send({ email, password, displayName }).expect(201);
  });

  test('needs a recent password entry', async ({ pool, user, member }) => {
    await expireRecentAuthentication(pool, user);

    const { body } = await member.delete('/me').expect(403);

    expect(body.error.code).toBe('reauthentication_required');
  });

  test('sends a mail which says that theft reports stay', async ({ user, member, server }) => {
    await member.delete('/me').expect(204);
    await server.runPendingJobs();

    expect(server.sentMail).toMatchObject([
      { recipient: user.email, text: expect.stringContaining('theft report stays') },
    ]);
  });

  test('revokes the certificates', async ({ pool, user, member, visitor }) => {
    const { code } = await createVerifiedWatch(pool, { owner: user });

    await member.delete('/me').expect(204);

    expect(await checkCode(visitor, code)).toMatchObject({
      result: 'no_record',
      certificate: { revoked: true },
    });
  });

  test('lowers the follower count of a followed business', async ({
    pool,
    user,
    member,
    visitor,
  }) => {
    const business = await createBusiness(pool);
    await createFollow(pool, user, business);

    await member.delete('/me').expect(204);

    expect(await getBody(visitor, `/directory/${business.id}`)).toMatchObject({ followerCount: 0 });
  });

  test('lowers the comment count of another user’s thread', async ({
    pool,
    user,
    member,
    visitor,
  }) => {
    const { threadId } = await createComment(pool, { author: user });

    await member.delete('/me').expect(204);

    expect(await getBody(visitor, `/threads/${threadId}`)).toMatchObject({ commentCount: 0 });
  });
});

describe('the stolen watch of a deleted account', () => {
  async function createOwnerlessWatch(pool: pg.Pool, createClient: (user: FactoryUser) => Client) {
    const watch = await createStolenWatch(pool, { policeRef: 'CAD 4471' });
    await createClient(watch.owner).delete('/me').expect(204);
    return watch;
  }

  test('is stolen by serial', async ({ pool, createClient, visitor }) => {
    const watch = await createOwnerlessWatch(pool, createClient);

    expect(await checkSerial(visitor, watch)).toMatchObject({ result: 'stolen' });
  });

  test('is stolen by its old certificate code', async ({ pool, createClient, visitor }) => {
    const { code } = await createOwnerlessWatch(pool, createClient);

    expect(await checkCode(visitor, code)).toMatchObject({ result: 'stolen' });
  });

  test('stays on the ledger', async ({ pool, createClient, visitor }) => {
    const { theftReportId } = await createOwnerlessWatch(pool, createClient);

    expect(await listIds(visitor, '/ledger')).toEqual([theftReportId]);
  });

  test('keeps a report without watch or police reference', async ({ pool, createClient }) => {
    await createOwnerlessWatch(pool, createClient);

    const { rows } = await pool.query('SELECT watch_id, police_ref FROM theft_reports');

    expect(rows).toEqual([{ watch_id: null, police_ref: null }]);
  });
});
