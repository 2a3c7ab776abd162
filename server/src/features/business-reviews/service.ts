import type { Transaction } from '../../db/query.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { requireResource } from '../../http/errors.js';
import { getNextStatus } from '../../utils/lifecycle.js';
import { grantBusinessRole } from '../accounts/queries.js';
import { BUSINESS_TRANSITIONS } from '../businesses/lifecycle.js';
import { extendListing, lockBusiness, updateBusiness } from '../businesses/queries.js';
import type { Business } from '../businesses/schemas.js';
import {
  assertNoConflictOfInterest,
  recordDecision,
  type ReviewKey,
} from '../moderation/decisions.js';

async function lockReviewedBusiness(
  transaction: Transaction,
  { moderatorId, targetId }: ReviewKey,
): Promise<Business> {
  const business = requireResource(await lockBusiness(transaction, targetId));
  assertNoConflictOfInterest(moderatorId, business.userId);
  return business;
}

export function approveBusiness({ pool }: Dependencies, key: ReviewKey): Promise<void> {
  return withTransaction(pool, async (transaction) => {
    const business = await lockReviewedBusiness(transaction, key);
    const status = getNextStatus(BUSINESS_TRANSITIONS.approve, business.status);
    await updateBusiness(transaction, { ...business, status });
    await grantBusinessRole(transaction, business.userId);
    // An approval after a revocation continues the period that was paid for.
    if (business.listingPaidUntil === null) await extendListing(transaction, business.id);
    await recordDecision(transaction, {
      ...key,
      action: 'approve_business',
      affectedUserId: business.userId,
      reason: null,
      mail: {
        subject: 'Your business is verified',
        text: `${business.name} is verified. Its profile, paid-until date and renewal are under Profile, My business.`,
      },
    });
  });
}

export function rejectBusiness(
  { pool }: Dependencies,
  key: ReviewKey,
  reason: string,
): Promise<void> {
  return withTransaction(pool, async (transaction) => {
    const business = await lockReviewedBusiness(transaction, key);
    const status = getNextStatus(BUSINESS_TRANSITIONS.reject, business.status);
    await updateBusiness(transaction, { ...business, status, rejectReason: reason });
    await recordDecision(transaction, {
      ...key,
      action: 'reject_business',
      affectedUserId: business.userId,
      reason,
      mail: {
        subject: 'We couldn’t verify your business',
        text: `You can correct the application of ${business.name} and send it again without paying again.`,
      },
    });
  });
}
