import type { Transaction } from '../../db/query.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { getNextStatus } from '../../utils/lifecycle.js';
import { BUSINESS_TRANSITIONS } from '../businesses/lifecycle.js';
import { findUserBusiness, lockBusiness, updateBusiness } from '../businesses/queries.js';
import {
  assertNoConflictOfInterest,
  recordDecision,
  type ReviewKey,
} from '../moderation/decisions.js';
import {
  closeOpenReports,
  markPostRemoved,
  markUserSuspended,
  SUSPENSION_DURATION,
  type ReportedTarget,
} from './queries.js';

const MAIL_BY_ACTION = {
  dismiss_reports: {
    subject: 'Reports about you were dismissed',
    text: 'A moderator reviewed reports about your account or one of your posts, and took no action.',
  },
  remove_content: {
    subject: 'One of your posts was removed',
    text: 'A moderator removed one of your posts after it was reported.',
  },
  suspend_account: {
    subject: 'Your account is suspended from posting',
    text: `You can’t post for ${SUSPENSION_DURATION}. You can still manage your watches and report a theft.`,
  },
  revoke_verification: {
    subject: 'Your business verification was revoked',
    text: 'Your business and its stories no longer appear in Lugmark.',
  },
};

/** Closes the open reports of the target and records the decision. */
async function resolveReports(
  transaction: Transaction,
  key: ReviewKey,
  action: keyof typeof MAIL_BY_ACTION,
  reason: string,
): Promise<ReportedTarget> {
  const status = action === 'dismiss_reports' ? 'dismissed' : 'actioned';
  const target = await closeOpenReports(transaction, key.targetId, status);
  if (target === null)
    throw new ApiError('invalid_transition', { message: 'This item has no open reports.' });

  assertNoConflictOfInterest(key.moderatorId, target.authorId);
  await recordDecision(transaction, {
    ...key,
    action,
    affectedUserId: target.authorId,
    reason,
    mail: MAIL_BY_ACTION[action],
  });
  return target;
}

function assertAccountTarget({ targetType }: ReportedTarget): void {
  if (targetType !== 'account')
    throw new ApiError('invalid_transition', {
      message: 'This action applies to a reported account, not to a post.',
    });
}

export async function dismissReports(
  { pool }: Dependencies,
  key: ReviewKey,
  reason: string,
): Promise<void> {
  await withTransaction(pool, (transaction) =>
    resolveReports(transaction, key, 'dismiss_reports', reason),
  );
}

export function removeReportedPost(
  { pool }: Dependencies,
  key: ReviewKey,
  reason: string,
): Promise<void> {
  return withTransaction(pool, async (transaction) => {
    const { targetType } = await resolveReports(transaction, key, 'remove_content', reason);
    if (targetType === 'account')
      throw new ApiError('invalid_transition', {
        message: 'An account can be suspended, but not removed.',
      });
    await markPostRemoved(transaction, targetType, key.targetId);
  });
}

export function suspendAccount(
  { pool }: Dependencies,
  key: ReviewKey,
  reason: string,
): Promise<void> {
  return withTransaction(pool, async (transaction) => {
    assertAccountTarget(await resolveReports(transaction, key, 'suspend_account', reason));
    await markUserSuspended(transaction, key.targetId, reason);
  });
}

export function revokeVerification(
  { pool }: Dependencies,
  key: ReviewKey,
  reason: string,
): Promise<void> {
  return withTransaction(pool, async (transaction) => {
    assertAccountTarget(await resolveReports(transaction, key, 'revoke_verification', reason));
    const unlockedBusiness = await findUserBusiness(transaction, key.targetId);
    const business = unlockedBusiness && (await lockBusiness(transaction, unlockedBusiness.id));
    if (business === null)
      throw new ApiError('invalid_transition', { message: BUSINESS_TRANSITIONS.revoke.message });

    const status = getNextStatus(BUSINESS_TRANSITIONS.revoke, business.status);
    await updateBusiness(transaction, { ...business, status, rejectReason: reason });
  });
}
