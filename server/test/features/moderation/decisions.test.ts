import type pg from 'pg';
import { describe, expect } from 'vitest';
import { createBusiness } from '../../../dev/factories/businesses.js';
import { createThread, hideTarget, toAccountTarget } from '../../../dev/factories/community.js';
import { createModerator, type FactoryUser } from '../../../dev/factories/users.js';
import {
  createStolenWatch,
  createVerifiedWatch,
  createWatch,
} from '../../../dev/factories/watches.js';
import { getBody } from '../../support/api-reads.js';
import {
  decideBusiness,
  decideReports,
  decideTheftReport,
  decideWatch,
  DECISION_REASON,
} from '../../support/moderation-actions.js';
import { test } from '../../support/role-fixtures.js';

function createPendingWatch(pool: pg.Pool, owner?: FactoryUser) {
  return createWatch(pool, { owner, status: 'pending_review' });
}

function createApplication(pool: pg.Pool, owner?: FactoryUser) {
  return createBusiness(pool, { owner, status: 'under_review' });
}

function createRegistration(pool: pg.Pool, owner: FactoryUser) {
  return createVerifiedWatch(pool, { owner });
}

async function createTheftReport(pool: pg.Pool, owner: FactoryUser) {
  const { theftReportId } = await createStolenWatch(pool, { owner });
  return { id: theftReportId };
}

async function createReportedThread(pool: pg.Pool, author?: FactoryUser) {
  const thread = await createThread(pool, { author });
  await hideTarget(pool, thread);
  return thread;
}

async function createReportedAccount(pool: pg.Pool, owner: FactoryUser) {
  await createBusiness(pool, { owner });
  await hideTarget(pool, toAccountTarget(owner));
  return owner;
}

async function listAuditEntries(pool: pg.Pool) {
  const { rows } = await pool.query(
    'SELECT moderator_id, action, target_id, reason FROM audit_log',
  );
  return rows;
}

describe.for([
  ['approve_watch', createPendingWatch, decideWatch, 'approve'],
  ['reject_watch', createPendingWatch, decideWatch, 'reject'],
  ['revoke_registration', createRegistration, decideWatch, 'revoke'],
  ['close_theft_report', createTheftReport, decideTheftReport, 'close'],
  ['approve_business', createApplication, decideBusiness, 'approve'],
  ['reject_business', createApplication, decideBusiness, 'reject'],
  ['remove_content', createReportedThread, decideReports, 'remove'],
  ['dismiss_reports', createReportedThread, decideReports, 'dismiss'],
  ['suspend_account', createReportedAccount, decideReports, 'suspend'],
  ['revoke_verification', createReportedAccount, decideReports, 'revoke-verification'],
] as const)('%s', ([auditAction, createTarget, sendDecision, action]) => {
  const reason = action === 'approve' ? null : DECISION_REASON;

  test('is written to the audit log', async ({ pool, user, createClient }) => {
    const moderatorUser = await createModerator(pool);
    const target = await createTarget(pool, user);

    await sendDecision(createClient(moderatorUser), action, target).expect(204);

    expect(await listAuditEntries(pool)).toEqual([
      { moderator_id: moderatorUser.id, action: auditAction, target_id: target.id, reason },
    ]);
  });

  test('is mailed to the affected user', async ({ pool, user, moderator, server }) => {
    await sendDecision(moderator, action, await createTarget(pool, user)).expect(204);

    await server.runPendingJobs();

    expect(server.sentMail).toMatchObject([
      { recipient: user.email, text: expect.stringContaining(reason ?? 'is verified') },
    ]);
  });

  test('is refused on the moderator’s own item, which stays undecided', async ({
    pool,
    moderator,
    createClient,
  }) => {
    const owner = await createModerator(pool);
    const target = await createTarget(pool, owner);

    await sendDecision(createClient(owner), action, target).expect(403, /conflict_of_interest/);

    await sendDecision(moderator, action, target).expect(204);
  });
});

test.for([
  ['a watch', createPendingWatch, decideWatch, ['approve', 'reject']],
  ['an application', createApplication, decideBusiness, ['approve', 'reject']],
  ['a reported thread', createReportedThread, decideReports, ['remove', 'dismiss']],
] as const)(
  'two moderators who decide on %s at once give one decision',
  async ([, createTarget, sendDecision, actions], { pool, moderator, createClient }) => {
    const otherModerator = createClient(await createModerator(pool));
    const target = await createTarget(pool);

    const responses = await Promise.all([
      sendDecision(moderator, actions[0], target),
      sendDecision(otherModerator, actions[1], target),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
    expect(await listAuditEntries(pool)).toHaveLength(1);
  },
);

describe('correct_watch_brand', () => {
  test.beforeEach(async ({ pool, user, moderator }) => {
    const { id } = await createWatch(pool, {
      owner: user,
      brand: 'Brietling',
      status: 'pending_review',
    });
    await moderator.put(`/moderation/watches/${id}/brand`).send({ brand: 'Breitling' }).expect(204);
  });

  test('is written to the audit log with both brands', async ({ pool }) => {
    expect(await listAuditEntries(pool)).toMatchObject([
      { action: 'correct_watch_brand', reason: expect.stringMatching(/Brietling.*Breitling/) },
    ]);
  });

  test('is mailed to the owner', async ({ user, server }) => {
    await server.runPendingJobs();

    expect(server.sentMail).toMatchObject([
      { recipient: user.email, text: expect.stringContaining('Breitling') },
    ]);
  });
});

test('a rejection needs a reason', async ({ pool, moderator }) => {
  const { id } = await createPendingWatch(pool);

  await moderator.post(`/moderation/watches/${id}/reject`).send({ reason: ' ' }).expect(400);
});

test('the audit log keeps the decisions of a deleted moderator', async ({ pool, moderator }) => {
  await decideWatch(moderator, 'approve', await createPendingWatch(pool)).expect(204);

  await moderator.delete('/me').expect(204);

  expect(await listAuditEntries(pool)).toMatchObject([{ moderator_id: null }]);
});

test('the queue counts count each open item once', async ({ pool, moderator }) => {
  await createPendingWatch(pool);
  await createPendingWatch(pool);
  await createVerifiedWatch(pool);
  await createApplication(pool);
  await createBusiness(pool);
  await createReportedThread(pool);

  expect(await getBody(moderator, '/moderation/counts')).toEqual({
    watches: 2,
    businesses: 1,
    reports: 1,
  });
});
