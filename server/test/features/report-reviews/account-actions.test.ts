import { describe, expect } from 'vitest';
import { createBusiness, type FactoryBusiness } from '../../../dev/factories/businesses.js';
import {
  createContentReport,
  createThread,
  toAccountTarget,
} from '../../../dev/factories/community.js';
import { createVerifiedWatch } from '../../../dev/factories/watches.js';
import { payForListing, reportTheft } from '../../support/api-actions.js';
import { getBody, getOwnBusiness, listIds } from '../../support/api-reads.js';
import { getUtcDate } from '../../support/dates.js';
import { decideReports, DECISION_REASON } from '../../support/moderation-actions.js';
import { test as baseTest } from '../../support/role-fixtures.js';

const threadFields = { category: 'values', title: 'A title', body: 'A body' };

const test = baseTest.extend<{ reportedBusiness: FactoryBusiness }>({
  reportedBusiness: async ({ pool, user }, use) => {
    await createContentReport(pool, toAccountTarget(user));
    await use(await createBusiness(pool, { owner: user }));
  },
});

describe('a suspended account', () => {
  test.beforeEach(async ({ moderator, reportedBusiness }) => {
    await decideReports(moderator, 'suspend', reportedBusiness.owner).expect(204);
  });

  test('sees the reason and an end in 30 days', async ({ member }) => {
    const { suspension } = await getBody(member, '/me');

    expect(suspension).toEqual({
      reason: DECISION_REASON,
      endsAt: expect.stringContaining(getUtcDate({ days: 30 })),
    });
  });

  test('cannot post a thread', async ({ member }) => {
    await member
      .post('/threads')
      .send(threadFields)
      .expect(403, /account_suspended/);
  });

  test('cannot comment', async ({ pool, member }) => {
    const { id } = await createThread(pool);

    await member
      .post(`/threads/${id}/comments`)
      .send({ body: 'Hello.' })
      .expect(403, /account_suspended/);
  });

  test('cannot post a story', async ({ member }) => {
    await member
      .post('/stories')
      .field('text', 'Hello.')
      .expect(403, /account_suspended/);
  });

  test('can report a theft', async ({ pool, user, member }) => {
    await reportTheft(member, await createVerifiedWatch(pool, { owner: user })).expect(200);
  });

  test('keeps its listing', async ({ visitor, reportedBusiness }) => {
    expect(await listIds(visitor, '/directory')).toEqual([reportedBusiness.id]);
  });

  test('can post again when the suspension ends', async ({ pool, member }) => {
    await pool.query(`UPDATE users SET suspended_until = now() - interval '1 second'`);

    await member.post('/threads').send(threadFields).expect(201);
  });
});

describe('a business whose verification is revoked', () => {
  test.beforeEach(async ({ moderator, reportedBusiness }) => {
    await decideReports(moderator, 'revoke-verification', reportedBusiness.owner).expect(204);
  });

  test('leaves the directory', async ({ visitor }) => {
    expect(await listIds(visitor, '/directory')).toEqual([]);
  });

  test('sees the reason', async ({ member }) => {
    expect(await getOwnBusiness(member)).toMatchObject({ rejectReason: DECISION_REASON });
  });

  test('cannot return by paying for a renewal', async ({ member, reportedBusiness }) => {
    await payForListing(member, reportedBusiness).expect(409);
  });
});
