import { describe, expect } from 'vitest';
import {
  createStolenWatch,
  createVerifiedWatch,
  createWatch,
  type FactoryWatch,
} from '../../../dev/factories/watches.js';
import { submitWatch } from '../../support/api-actions.js';
import {
  checkCode,
  checkSerial,
  getBody,
  getOwnWatch,
  listIds,
  listItems,
} from '../../support/api-reads.js';
import type { Client } from '../../support/client.js';
import { getSequentialTime } from '../../support/dates.js';
import { decideWatch, DECISION_REASON } from '../../support/moderation-actions.js';
import { test as baseTest } from '../../support/role-fixtures.js';

const serial = 'AB1234CD';
const status = 'pending_review';

const test = baseTest.extend<{ watch: FactoryWatch; unlistedWatch: FactoryWatch }>({
  watch: async ({ pool, user }, use) =>
    use(await createWatch(pool, { owner: user, serial, status })),
  unlistedWatch: async ({ pool }, use) =>
    use(await createWatch(pool, { brand: 'Brietling', serial, status })),
});

function getReview(moderator: Client, watch: FactoryWatch) {
  return getBody(moderator, `/moderation/watches/${watch.id}`);
}

function correctBrand(moderator: Client, watch: FactoryWatch, brand: string) {
  return moderator.put(`/moderation/watches/${watch.id}/brand`).send({ brand });
}

describe('the watch queue', () => {
  test('lists only watches in review, oldest first', async ({ pool, moderator, watch }) => {
    const olderWatch = await createWatch(pool, { status, createdAt: getSequentialTime(0) });
    await createWatch(pool, { status: 'pending_payment' });
    await createVerifiedWatch(pool);

    expect(await listIds(moderator, '/moderation/watches', { limit: 1 })).toEqual([
      olderWatch.id,
      watch.id,
    ]);
  });

  test('puts a resubmitted watch last, with its proofs', async ({
    pool,
    user,
    member,
    moderator,
    watch,
  }) => {
    const rejectedWatch = await createWatch(pool, {
      owner: user,
      status: 'rejected',
      createdAt: getSequentialTime(0),
    });

    const { body } = await submitWatch(member, rejectedWatch);

    expect(await listItems(moderator, '/moderation/watches')).toMatchObject([
      { id: watch.id },
      { id: rejectedWatch.id, proofs: body.proofs },
    ]);
  });

  test('shows a disputed watch beside the active one and its theft report', async ({
    pool,
    moderator,
  }) => {
    const { id, theftReportId } = await createStolenWatch(pool, { serial });
    const disputedWatch = await createWatch(pool, { serial, status, isDisputed: true });

    expect(await getReview(moderator, disputedWatch)).toMatchObject({
      activeRegistration: { id, status: 'stolen' },
      openTheftReportId: theftReportId,
    });
  });

  test('holds the full serial of neither side of a dispute', async ({ pool, moderator, watch }) => {
    await createWatch(pool, { serial, status, isDisputed: true });

    const bodies = [
      await getBody(moderator, '/moderation/watches'),
      await getReview(moderator, watch),
    ];

    expect(JSON.stringify(bodies)).not.toContain(serial);
  });

  test.for([
    ['ab-12 34cd', true],
    ['AB1235CD', false],
    ['ABI234CD', false],
    ['AB1234', false],
  ] as const)(
    'comparing %s with AB1234CD gives isMatch %s',
    async ([input, isMatch], { moderator, watch }) => {
      await moderator
        .post(`/moderation/watches/${watch.id}/compare-serial`)
        .send({ serial: input })
        .expect(200, { isMatch });
    },
  );
});

describe('decisions', () => {
  test('approval issues a certificate whose link is PUBLIC_URL/c/CODE', async ({
    member,
    moderator,
    watch,
  }) => {
    await decideWatch(moderator, 'approve', watch).expect(204);

    const { certificate } = await getOwnWatch(member, watch);

    expect(certificate.code).toHaveLength(10);
    expect(certificate.url).toBe(`https://lugmark.test/c/${certificate.code}`);
  });

  test('a rejection shows its reason on the watch', async ({ member, moderator, watch }) => {
    await decideWatch(moderator, 'reject', watch).expect(204);

    expect(await getOwnWatch(member, watch)).toMatchObject({ rejectReason: DECISION_REASON });
  });

  test('a revocation replaces the certificate with its reason', async ({
    pool,
    user,
    member,
    moderator,
  }) => {
    const verifiedWatch = await createVerifiedWatch(pool, { owner: user });

    await decideWatch(moderator, 'revoke', verifiedWatch).expect(204);

    expect(await getOwnWatch(member, verifiedWatch)).toMatchObject({
      certificate: null,
      rejectReason: DECISION_REASON,
    });
  });

  test('a revoked certificate stays invalid when its watch is approved again', async ({
    pool,
    user,
    member,
    moderator,
  }) => {
    const verifiedWatch = await createVerifiedWatch(pool, { owner: user });
    await decideWatch(moderator, 'revoke', verifiedWatch).expect(204);
    await submitWatch(member, verifiedWatch);

    await decideWatch(moderator, 'approve', verifiedWatch).expect(204);

    expect(await checkCode(member, verifiedWatch.code)).toMatchObject({ result: 'no_record' });
  });
});

describe('an unlisted brand', () => {
  test('is shown with suggestions', async ({ moderator, unlistedWatch }) => {
    expect(await getReview(moderator, unlistedWatch)).toMatchObject({
      isBrandUnlisted: true,
      brandSuggestions: ['Breitling'],
    });
  });

  test.for([
    [undefined, 400],
    [true, 204],
  ] as const)(
    'approved with isBrandConfirmed %s gives %i',
    async ([isBrandConfirmed, expectedStatus], { moderator, unlistedWatch }) => {
      await moderator
        .post(`/moderation/watches/${unlistedWatch.id}/approve`)
        .send({ isBrandConfirmed })
        .expect(expectedStatus);
    },
  );
});

describe('brand correction', () => {
  test('registers the watch under the catalog brand', async ({
    moderator,
    visitor,
    unlistedWatch,
  }) => {
    await correctBrand(moderator, unlistedWatch, 'Breitling').expect(204);
    await decideWatch(moderator, 'approve', unlistedWatch).expect(204);

    const check = await checkSerial(visitor, { brand: 'Breitling', serial });

    expect(check.result).toBe('registered');
  });

  test('needs a catalog brand', async ({ moderator, unlistedWatch }) => {
    await correctBrand(moderator, unlistedWatch, 'Breitlink').expect(400);
  });

  test('sets the dispute when the corrected watch is stolen', async ({
    pool,
    moderator,
    unlistedWatch,
  }) => {
    await createStolenWatch(pool, { brand: 'Breitling', serial });

    await correctBrand(moderator, unlistedWatch, 'Breitling').expect(204);

    expect(await getReview(moderator, unlistedWatch)).toMatchObject({ isDisputed: true });
  });

  test('clears a dispute that the wrong brand caused', async ({ pool, moderator }) => {
    await createVerifiedWatch(pool, { serial });
    const disputedWatch = await createWatch(pool, { serial, status, isDisputed: true });

    await correctBrand(moderator, disputedWatch, 'Tissot').expect(204);

    expect(await getReview(moderator, disputedWatch)).toMatchObject({ isDisputed: false });
  });

  test('to a watch that the owner already has is explained to the moderator', async ({
    pool,
    moderator,
    unlistedWatch,
  }) => {
    await createWatch(pool, { owner: unlistedWatch.owner, brand: 'Breitling', serial });

    await correctBrand(moderator, unlistedWatch, 'Breitling').expect(409, /This owner already has/);
  });
});

test('the review warns of a serial that resembles a stolen one', async ({ pool, moderator }) => {
  await createStolenWatch(pool, { serial: '5N08T114' });
  const watch = await createWatch(pool, { serial: '5NO8T114', status: 'pending_review' });

  const { body } = await moderator.get(`/moderation/watches/${watch.id}`);

  expect(body.hasSimilarStolenSerial).toBe(true);
});
