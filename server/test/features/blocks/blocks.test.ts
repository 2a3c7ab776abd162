import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createBusiness } from '../../../dev/factories/businesses.js';
import { createFollow, createThread } from '../../../dev/factories/community.js';
import { createUser } from '../../../dev/factories/users.js';
import { createStolenWatch } from '../../../dev/factories/watches.js';
import { getBody, listIds, listItems } from '../../support/api-reads.js';
import { test } from '../../support/role-fixtures.js';

describe('a block', () => {
  test('that is sent twice is listed once', async ({ pool, member }) => {
    const { id, displayName } = await createUser(pool);

    await member.put(`/blocks/${id}`).expect(204);
    await member.put(`/blocks/${id}`).expect(204);

    expect(await listItems(member, '/blocks')).toEqual([{ id, displayName, business: null }]);
  });

  test('of oneself is refused', async ({ user, member }) => {
    await member.put(`/blocks/${user.id.toUpperCase()}`).expect(400);
  });

  test('of an unknown account is 404', async ({ member }) => {
    await member.put(`/blocks/${randomUUID()}`).expect(404);
  });

  test('is silent: the blocked account can still comment, and gets no mail', async ({
    pool,
    user,
    member,
    server,
    createClient,
  }) => {
    const thread = await createThread(pool);

    await createClient(thread.author).put(`/blocks/${user.id}`).expect(204);
    await server.runPendingJobs();

    await member.post(`/threads/${thread.id}/comments`).send({ body: 'Hello.' }).expect(201);
    expect(server.sentMail).toEqual([]);
  });

  test('hides the account’s business from the blocker’s directory', async ({ pool, member }) => {
    const { id, owner } = await createBusiness(pool);

    await member.put(`/blocks/${owner.id}`).expect(204);

    expect(await getBody(member, '/directory')).toMatchObject({ items: [], totalCount: 0 });
    expect(await listItems(member, '/directory/cities')).toEqual([]);
    await member.get(`/directory/${id}`).expect(404);
  });

  test('ends a follow, which an unblock does not restore', async ({ pool, user, member }) => {
    const business = await createBusiness(pool);
    await createFollow(pool, user, business);

    await member.put(`/blocks/${business.owner.id}`).expect(204);
    await member.delete(`/blocks/${business.owner.id}`).expect(204);

    expect(await listItems(member, '/directory')).toMatchObject([
      { isFollowed: false, followerCount: 0 },
    ]);
  });

  test('never hides a theft report', async ({ pool, member }) => {
    const { owner, theftReportId } = await createStolenWatch(pool);

    await member.put(`/blocks/${owner.id}`).expect(204);

    expect(await listIds(member, '/ledger')).toEqual([theftReportId]);
  });
});
