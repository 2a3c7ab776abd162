import { describe, expect } from 'vitest';
import { createBusiness } from '../../../dev/factories/businesses.js';
import {
  createContentReport,
  createThread,
  hideTarget,
  toAccountTarget,
} from '../../../dev/factories/community.js';
import { createUser } from '../../../dev/factories/users.js';
import { createStolenWatch, createVerifiedWatch } from '../../../dev/factories/watches.js';
import { reportTarget } from '../../support/api-actions.js';
import { checkCode, listIds } from '../../support/api-reads.js';
import { decideReports } from '../../support/moderation-actions.js';
import { test } from '../../support/role-fixtures.js';

describe('POST /reports', () => {
  test('one user reporting three times hides nothing', async ({ pool, member, visitor }) => {
    const thread = await createThread(pool);

    await reportTarget(member, thread).expect(201);
    await reportTarget(member, thread).expect(409);
    await reportTarget(member, thread).expect(409);

    await visitor.get(`/threads/${thread.id}`).expect(200);
  });

  test('three users reporting at once hide the target', async ({ pool, visitor, createClient }) => {
    const thread = await createThread(pool);
    const reporters = await Promise.all(Array.from({ length: 3 }, () => createUser(pool)));

    await Promise.all(
      reporters.map((reporter) => reportTarget(createClient(reporter), thread).expect(201)),
    );

    await visitor.get(`/threads/${thread.id}`).expect(404);
  });

  test('a hidden thread takes no comment', async ({ pool, member }) => {
    const thread = await createThread(pool);
    await hideTarget(pool, thread);

    await member.post(`/threads/${thread.id}/comments`).send({ body: 'Hello.' }).expect(404);
  });

  test('a user cannot report a target again after a dismissal', async ({
    pool,
    member,
    moderator,
  }) => {
    const thread = await createThread(pool);
    await reportTarget(member, thread).expect(201);
    await decideReports(moderator, 'dismiss', thread).expect(204);

    await reportTarget(member, thread).expect(409, /already_reported/);
  });

  test('dismissed reports do not count toward hiding', async ({ pool, moderator, visitor }) => {
    const thread = await createThread(pool);
    await hideTarget(pool, thread);
    await decideReports(moderator, 'dismiss', thread).expect(204);

    await createContentReport(pool, thread);

    await visitor.get(`/threads/${thread.id}`).expect(200);
  });

  test('nobody reports their own account', async ({ user, member }) => {
    await reportTarget(member, toAccountTarget(user)).expect(400);
  });

  test('nobody reports their own post', async ({ pool, user, member }) => {
    await reportTarget(member, await createThread(pool, { author: user })).expect(400);
  });

  test.for(['comment', 'story', 'account'])(
    'a thread cannot be reported as a %s',
    async (type, { pool, member }) => {
      const { id } = await createThread(pool);

      await reportTarget(member, { type, id }).expect(404);
    },
  );
});

describe('three reports of an account', () => {
  test('leave its listing in the directory', async ({ pool, visitor }) => {
    const { id, owner } = await createBusiness(pool);

    await hideTarget(pool, toAccountTarget(owner));

    expect(await listIds(visitor, '/directory')).toEqual([id]);
  });

  test.for([
    ['registered', createVerifiedWatch],
    ['stolen', createStolenWatch],
  ] as const)(
    'leave its %s watch as it reads',
    async ([result, createCertifiedWatch], { pool, visitor }) => {
      const { code, owner } = await createCertifiedWatch(pool);

      await hideTarget(pool, toAccountTarget(owner));

      expect(await checkCode(visitor, code)).toMatchObject({ result });
    },
  );
});
