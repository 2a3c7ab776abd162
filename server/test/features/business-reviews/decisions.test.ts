import { describe, expect } from 'vitest';
import { createBusiness, type FactoryBusiness } from '../../../dev/factories/businesses.js';
import { createUser } from '../../../dev/factories/users.js';
import { payForListing, submitApplication } from '../../support/api-actions.js';
import { getBody, getOwnBusiness, listIds } from '../../support/api-reads.js';
import { getSequentialTime, getUtcDate } from '../../support/dates.js';
import { decideBusiness, DECISION_REASON } from '../../support/moderation-actions.js';
import { test as baseTest } from '../../support/role-fixtures.js';

const test = baseTest.extend<{ application: FactoryBusiness }>({
  application: async ({ pool, user }, use) =>
    use(await createBusiness(pool, { owner: user, status: 'under_review' })),
});

describe('the application queue', () => {
  test('lists only applications under review, oldest first', async ({
    pool,
    moderator,
    application,
  }) => {
    const olderApplication = await createBusiness(pool, {
      status: 'under_review',
      createdAt: getSequentialTime(0),
    });
    for (const status of ['applied', 'pending_payment', 'verified', 'rejected']) {
      await createBusiness(pool, { status });
    }

    const ids = await listIds(moderator, '/moderation/businesses', { limit: 1 });

    expect(ids).toEqual([olderApplication.id, application.id]);
  });

  test('shows the registration number and both documents', async ({
    pool,
    user,
    member,
    moderator,
  }) => {
    const business = await createBusiness(pool, {
      owner: user,
      status: 'applied',
      regNumber: 'HRB 42',
    });
    await submitApplication(member, business);
    await payForListing(member, business).expect(200);

    expect(await getBody(moderator, `/moderation/businesses/${business.id}`)).toMatchObject({
      regNumber: 'HRB 42',
      documents: [{ kind: 'identity' }, { kind: 'business' }],
    });
  });
});

describe('approval', () => {
  test('starts a listing of 12 months', async ({ member, moderator, application }) => {
    await decideBusiness(moderator, 'approve', application).expect(204);

    expect(await getOwnBusiness(member)).toMatchObject({
      status: 'verified',
      listingPaidUntil: getUtcDate({ months: 12 }),
    });
  });

  test.for([
    ['member', 'business'],
    ['moderator', 'moderator'],
  ] as const)(
    'gives a %s the role %s',
    async ([role, expectedRole], { pool, moderator, createClient }) => {
      const owner = await createUser(pool, { role });
      const business = await createBusiness(pool, { owner, status: 'under_review' });

      await decideBusiness(moderator, 'approve', business).expect(204);

      expect(await getBody(createClient(owner), '/me')).toMatchObject({ role: expectedRole });
    },
  );

  test.for(['applied', 'pending_payment', 'verified', 'rejected', 'lapsed'])(
    'is refused for a business that is %s',
    async (status, { pool, moderator }) => {
      await decideBusiness(moderator, 'approve', await createBusiness(pool, { status })).expect(
        409,
      );
    },
  );
});

describe('rejection', () => {
  test('shows its reason on the application', async ({ member, moderator, application }) => {
    await decideBusiness(moderator, 'reject', application).expect(204);

    expect(await getOwnBusiness(member)).toMatchObject({
      status: 'rejected',
      rejectReason: DECISION_REASON,
    });
  });

  // A rejected application returns to review without a payment.
  test.for(['applied', 'pending_payment'])(
    'is refused for an unpaid business that is %s',
    async (status, { pool, moderator }) => {
      await decideBusiness(moderator, 'reject', await createBusiness(pool, { status })).expect(409);
    },
  );
});
