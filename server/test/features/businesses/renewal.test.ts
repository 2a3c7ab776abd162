import { describe, expect } from 'vitest';
import { createBusiness } from '../../../dev/factories/businesses.js';
import { createFollow, createStory } from '../../../dev/factories/community.js';
import { lapseListingsJob } from '../../../src/features/businesses/jobs.js';
import { payForListing } from '../../support/api-actions.js';
import { getOwnBusiness, listItems } from '../../support/api-reads.js';
import { getUtcDate } from '../../support/dates.js';
import { test } from '../../support/role-fixtures.js';

describe('expiry', () => {
  test('the owner sees lapsed before the job has run', async ({ pool, user, member }) => {
    await createBusiness(pool, { owner: user, listingPaidUntil: getUtcDate({ days: -1 }) });

    expect(await getOwnBusiness(member)).toMatchObject({ status: 'lapsed' });
  });

  test('the job lapses a listing that ended yesterday, not one that ends today', async ({
    pool,
    server,
  }) => {
    for (const days of [-1, 0])
      await createBusiness(pool, { listingPaidUntil: getUtcDate({ days }) });

    await lapseListingsJob.enqueueJob(pool, {});
    await server.runPendingJobs();

    const { rows } = await pool.query('SELECT status FROM businesses ORDER BY listing_paid_until');
    expect(rows).toEqual([{ status: 'lapsed' }, { status: 'verified' }]);
  });
});

describe('renewal', () => {
  test('an unexpired listing gains 12 months from its end date', async ({ pool, user, member }) => {
    const business = await createBusiness(pool, { owner: user, listingPaidUntil: '2098-03-15' });

    await payForListing(member, business).expect(200);

    expect(await getOwnBusiness(member)).toMatchObject({ listingPaidUntil: '2099-03-15' });
  });

  test('a lapsed listing gains 12 months from today, without a review', async ({
    pool,
    user,
    member,
  }) => {
    const business = await createBusiness(pool, { owner: user, status: 'lapsed' });

    await payForListing(member, business).expect(200);

    expect(await getOwnBusiness(member)).toMatchObject({
      status: 'verified',
      listingPaidUntil: getUtcDate({ months: 12 }),
    });
  });

  test('it restores the stories to the followers', async ({ pool, user, member, createClient }) => {
    const business = await createBusiness(pool, { status: 'lapsed' });
    const { id } = await createStory(pool, { business });
    await createFollow(pool, user, business);

    await payForListing(createClient(business.owner), business).expect(200);

    expect(await listItems(member, '/stories')).toMatchObject([{ id, isFollowed: true }]);
  });

  test('a receipt that is sent twice renews once', async ({ pool, user, member }) => {
    const business = await createBusiness(pool, { owner: user, listingPaidUntil: '2098-03-15' });

    await payForListing(member, business, { receipt: 'dev-approved:1' }).expect(200);
    await payForListing(member, business, { receipt: 'dev-approved:1' }).expect(200);

    expect(await getOwnBusiness(member)).toMatchObject({ listingPaidUntil: '2099-03-15' });
  });

  test('a declined payment leaves the listing lapsed', async ({ pool, user, member }) => {
    const business = await createBusiness(pool, { owner: user, status: 'lapsed' });

    await payForListing(member, business, { status: 'failed' }).expect(200);

    expect(await getOwnBusiness(member)).toMatchObject({ status: 'lapsed' });
  });
});
