import { describe, expect, vi } from 'vitest';
import { createBusiness, type FactoryBusiness } from '../../../dev/factories/businesses.js';
import { createWatch, type FactoryWatch } from '../../../dev/factories/watches.js';
import { fakeReceiptVerifier } from '../../../dev/fakes/receipt-verifier.js';
import { payForListing, payForWatch } from '../../support/api-actions.js';
import { getOwnBusiness, getOwnWatch } from '../../support/api-reads.js';
import { createServerClient } from '../../support/client.js';
import { test as baseTest } from '../../support/role-fixtures.js';

const receipt = 'dev-approved:1';

const test = baseTest.extend<{ watch: FactoryWatch; business: FactoryBusiness }>({
  watch: async ({ pool, user }, use) =>
    use(await createWatch(pool, { owner: user, status: 'pending_payment' })),
  business: async ({ pool, user }, use) =>
    use(await createBusiness(pool, { owner: user, status: 'pending_payment' })),
});

describe('outcomes', () => {
  test('a paid watch enters review', async ({ member, watch }) => {
    await payForWatch(member, watch).expect(200);

    expect(await getOwnWatch(member, watch)).toMatchObject({ status: 'pending_review' });
  });

  test('a paid application enters review, and its period has not started', async ({
    member,
    business,
  }) => {
    await payForListing(member, business).expect(200);

    expect(await getOwnBusiness(member)).toMatchObject({
      status: 'under_review',
      listingPaidUntil: null,
    });
  });

  test.for(['failed', 'cancelled'])(
    'a %s payment leaves the watch waiting for payment',
    async (status, { member, watch }) => {
      await payForWatch(member, watch, { status, receipt: null, providerRef: null }).expect(200);

      expect(await getOwnWatch(member, watch)).toMatchObject({
        status: 'pending_payment',
        hasFailedPayment: true,
      });
    },
  );

  test('a failed payment leaves the application waiting for payment', async ({
    member,
    business,
  }) => {
    await payForListing(member, business, { status: 'failed' }).expect(200);

    expect(await getOwnBusiness(member)).toMatchObject({
      status: 'pending_payment',
      hasFailedPayment: true,
    });
  });

  test('a retry that succeeds clears the failure', async ({ member, watch }) => {
    await payForWatch(member, watch, { status: 'failed', providerRef: '1' }).expect(200);

    await payForWatch(member, watch, { receipt }).expect(200);

    expect(await getOwnWatch(member, watch)).toMatchObject({
      status: 'pending_review',
      hasFailedPayment: false,
    });
  });
});

describe('receipts', () => {
  test.for([null, '', 'forged'])(
    'the receipt %j pays for nothing',
    async (invalidReceipt, { member, watch }) => {
      await payForWatch(member, watch, { receipt: invalidReceipt }).expect(400);

      expect(await getOwnWatch(member, watch)).toMatchObject({ status: 'pending_payment' });
    },
  );

  test('a receipt is verified for the configured product and the target', async ({
    user,
    watch,
    business,
    startServer,
  }) => {
    const verifyReceipt = vi.fn(fakeReceiptVerifier.verifyReceipt);
    const server = await startServer({
      variables: { WATCH_REGISTRATION_PRODUCT_ID: 'watch.v2', LISTING_PRODUCT_ID: 'listing.v2' },
      services: { receiptVerifier: { verifyReceipt } },
    });

    await payForWatch(createServerClient(server, user), watch);
    await payForListing(createServerClient(server, user), business);

    expect(verifyReceipt.mock.calls.map(([, expectedPurchase]) => expectedPurchase)).toEqual([
      { productId: 'watch.v2', targetId: watch.id },
      { productId: 'listing.v2', targetId: business.id },
    ]);
  });

  test('the same receipt for the same target returns the same payment', async ({
    member,
    watch,
  }) => {
    const { body: payment } = await payForWatch(member, watch, { receipt }).expect(200);

    await payForWatch(member, watch, { receipt }).expect(200, payment);
  });

  test('a used receipt is refused for another target', async ({ member, watch, business }) => {
    await payForWatch(member, watch, { receipt }).expect(200);

    const { body } = await payForListing(member, business, { receipt }).expect(409);

    expect(body.error.code).toBe('receipt_already_used');
  });

  test('a receipt stays used after its account is deleted', async ({
    pool,
    member,
    watch,
    createClient,
  }) => {
    await payForWatch(member, watch, { receipt }).expect(200);
    await member.delete('/me').expect(204);
    const otherWatch = await createWatch(pool, { status: 'pending_payment' });

    await payForWatch(createClient(otherWatch.owner), otherWatch, { receipt }).expect(409);
  });

  test('a receipt that is refused for a draft stays unused', async ({
    pool,
    user,
    member,
    watch,
  }) => {
    await payForWatch(member, await createWatch(pool, { owner: user }), { receipt }).expect(409);

    await payForWatch(member, watch, { receipt }).expect(200);
  });
});

describe('targets', () => {
  test('the purpose must match the kind of target', async ({ member, watch }) => {
    await payForListing(member, watch).expect(404);
  });

  test.for(['applied', 'under_review', 'rejected'])(
    'a business that is %s takes no payment',
    async (status, { pool, user, member }) => {
      await payForListing(member, await createBusiness(pool, { owner: user, status })).expect(409);
    },
  );
});
