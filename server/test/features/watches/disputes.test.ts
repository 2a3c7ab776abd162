import type pg from 'pg';
import { describe, expect } from 'vitest';
import {
  createRecoveredWatch,
  createStolenWatch,
  createVerifiedWatch,
  createWatch,
  type FactoryWatch,
} from '../../../dev/factories/watches.js';
import { payForWatch, submitWatch } from '../../support/api-actions.js';
import { getOwnWatch, listItems } from '../../support/api-reads.js';
import { decideTheftReport, decideWatch } from '../../support/moderation-actions.js';
import { test as baseTest } from '../../support/role-fixtures.js';

const serial = 'AB1234CD';

const test = baseTest.extend<{ claimSerial: (ownerCount?: number) => Promise<FactoryWatch[]> }>({
  /** Lets `ownerCount` new owners pay at once for a registration of `serial`. */
  claimSerial: ({ pool, createClient }, use) =>
    use(async (ownerCount = 1) => {
      const watches = await Promise.all(
        Array.from({ length: ownerCount }, () =>
          createWatch(pool, { serial, status: 'pending_payment' }),
        ),
      );
      await Promise.all(
        watches.map((watch) => payForWatch(createClient(watch.owner), watch).expect(200)),
      );
      return watches;
    }),
});

async function createOwnerlessReport(pool: pg.Pool, options: { serial: string }) {
  const { owner, theftReportId } = await createStolenWatch(pool, options);
  await pool.query('DELETE FROM users WHERE id = $1', [owner.id]);
  return { id: theftReportId };
}

const activeClaims = [
  [
    'a watch in review',
    (pool: pg.Pool, options: { serial: string }) =>
      createWatch(pool, { ...options, status: 'pending_review' }),
  ],
  ['a verified watch', createVerifiedWatch],
  ['a stolen watch', createStolenWatch],
  ['a recovered watch', createRecoveredWatch],
  ['an ownerless theft report', createOwnerlessReport],
] as const;

describe.for(activeClaims)('a paid attempt on the serial of %s', ([, createActiveClaim]) => {
  test('enters review as disputed', async ({ pool, claimSerial, createClient }) => {
    await createActiveClaim(pool, { serial });

    const [watch] = await claimSerial();

    expect(await getOwnWatch(createClient(watch.owner), watch)).toMatchObject({
      status: 'pending_review',
      isDisputed: true,
    });
  });

  test('cannot be approved', async ({ pool, claimSerial, moderator }) => {
    await createActiveClaim(pool, { serial });
    const [watch] = await claimSerial();

    await decideWatch(moderator, 'approve', watch).expect(409, /serial_in_use/);
  });
});

test.for(['draft', 'pending_payment', 'rejected'])(
  'another owner’s %s watch causes no dispute',
  async (status, { pool, claimSerial, createClient }) => {
    await createWatch(pool, { serial, status });

    const [watch] = await claimSerial();

    expect(await getOwnWatch(createClient(watch.owner), watch)).toMatchObject({
      isDisputed: false,
    });
  },
);

test('resubmission evaluates the dispute again', async ({ pool, user, member }) => {
  const watch = await createWatch(pool, { owner: user, serial, status: 'rejected' });
  await createVerifiedWatch(pool, { serial });

  const { body } = await submitWatch(member, watch);

  expect(body.isDisputed).toBe(true);
});

describe('a disputed watch can be approved', () => {
  test('after the active registration is revoked, which clears the flag', async ({
    pool,
    claimSerial,
    moderator,
    createClient,
  }) => {
    const activeWatch = await createVerifiedWatch(pool, { serial });
    const [watch] = await claimSerial();
    await decideWatch(moderator, 'revoke', activeWatch).expect(204);

    await decideWatch(moderator, 'approve', watch).expect(204);

    expect(await getOwnWatch(createClient(watch.owner), watch)).toMatchObject({
      status: 'verified',
      isDisputed: false,
    });
  });

  test('after the ownerless theft report is closed', async ({ pool, claimSerial, moderator }) => {
    const report = await createOwnerlessReport(pool, { serial });
    const [watch] = await claimSerial();
    await decideTheftReport(moderator, 'close', report).expect(204);

    await decideWatch(moderator, 'approve', watch).expect(204);
  });
});

describe('twenty owners who pay for one serial at once', () => {
  test('leave one undisputed registration and nineteen disputed ones', async ({
    claimSerial,
    moderator,
  }) => {
    await claimSerial(20);

    const reviews = await listItems(moderator, '/moderation/watches');

    expect(reviews).toHaveLength(20);
    expect(reviews.filter((review) => review.isDisputed)).toHaveLength(19);
  });

  test('lose no payment', async ({ pool, claimSerial }) => {
    await claimSerial(20);

    const { rows } = await pool.query(
      `SELECT DISTINCT target_id FROM payments WHERE status = 'succeeded'`,
    );

    expect(rows).toHaveLength(20);
  });

  test.for([
    ['in review', false],
    ['rejected', true],
  ] as const)(
    'get one certificate from concurrent approvals, with the undisputed one %s',
    async ([, isUndisputedRejected], { pool, claimSerial, moderator }) => {
      const watches = await claimSerial(20);
      if (isUndisputedRejected) {
        const reviews = await listItems(moderator, '/moderation/watches');
        await decideWatch(
          moderator,
          'reject',
          reviews.find((review) => !review.isDisputed),
        ).expect(204);
      }

      const responses = await Promise.all(
        watches.map((watch) => decideWatch(moderator, 'approve', watch)),
      );

      expect(responses.map(({ status }) => status).sort()).toEqual([204, ...Array(19).fill(409)]);
      expect(await pool.query('SELECT FROM certificates')).toMatchObject({ rowCount: 1 });
    },
  );
});
