import type { Transaction } from '../../db/query.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createFieldError, requireResource } from '../../http/errors.js';
import { assertTransitionAllowed, getNextStatus } from '../../utils/lifecycle.js';
import { issueCertificate, revokeCertificate } from '../certificates/queries.js';
import {
  assertNoConflictOfInterest,
  recordDecision,
  type ReviewKey,
} from '../moderation/decisions.js';
import { WATCH_TRANSITIONS } from '../watches/lifecycle.js';
import { buildWatchMail } from '../watches/mail.js';
import { isSerialClaimed, lockWatch, updateWatch, type WatchRow } from '../watches/queries.js';

function withReviewedWatch(
  { pool }: Dependencies,
  { moderatorId, targetId }: ReviewKey,
  callback: (transaction: Transaction, watch: WatchRow) => Promise<void>,
): Promise<void> {
  return withTransaction(pool, async (transaction) => {
    const watch = requireResource(await lockWatch(transaction, targetId));
    assertNoConflictOfInterest(moderatorId, watch.ownerId);
    await callback(transaction, watch);
  });
}

/** The default message of `duplicate_watch` addresses the owner. */
function rethrowErrorForModerator(error: unknown): never {
  if (error instanceof ApiError && error.code === 'duplicate_watch') {
    throw new ApiError('duplicate_watch', {
      message: 'This owner already has a watch with this brand and serial.',
    });
  }
  throw error;
}

export function correctWatchBrand(
  dependencies: Dependencies,
  key: ReviewKey,
  brandName: string,
): Promise<void> {
  const brand = dependencies.brandCatalog.resolveBrand(brandName);
  if (!brand.isListed) throw createFieldError('brand', 'Choose a brand from the list.');

  return withReviewedWatch(dependencies, key, async (transaction, watch) => {
    assertTransitionAllowed(WATCH_TRANSITIONS.correctBrand, watch.status);
    if (brand.key === watch.brandKey) return;

    const correctedWatch = { ...watch, brandKey: brand.key, brand: brand.name };
    const isDisputed = await isSerialClaimed(transaction, correctedWatch);
    await updateWatch(transaction, { ...correctedWatch, isDisputed }).catch(
      rethrowErrorForModerator,
    );
    await recordDecision(transaction, {
      ...key,
      action: 'correct_watch_brand',
      affectedUserId: watch.ownerId,
      reason: `The brand was entered as “${watch.brand}” instead of “${brand.name}”.`,
      mail: buildWatchMail('brandCorrected', correctedWatch),
    });
  });
}

export function approveWatch(
  dependencies: Dependencies,
  key: ReviewKey,
  isBrandConfirmed = false,
): Promise<void> {
  return withReviewedWatch(dependencies, key, async (transaction, watch) => {
    const status = getNextStatus(WATCH_TRANSITIONS.approve, watch.status);
    if (!dependencies.brandCatalog.resolveBrand(watch.brand).isListed && !isBrandConfirmed) {
      throw createFieldError(
        'isBrandConfirmed',
        'This brand isn’t in the list. Pick the listed brand, or confirm it as typed.',
      );
    }
    if (await isSerialClaimed(transaction, watch)) throw new ApiError('serial_in_use');

    await updateWatch(transaction, { ...watch, status, isDisputed: false });
    await issueCertificate(transaction, watch.id);
    await recordDecision(transaction, {
      ...key,
      action: 'approve_watch',
      affectedUserId: watch.ownerId,
      reason: null,
      mail: buildWatchMail('approved', watch),
    });
  });
}

export function rejectWatch(
  dependencies: Dependencies,
  key: ReviewKey,
  reason: string,
): Promise<void> {
  return withReviewedWatch(dependencies, key, async (transaction, watch) => {
    const status = getNextStatus(WATCH_TRANSITIONS.reject, watch.status);
    await updateWatch(transaction, { ...watch, status, isDisputed: false, rejectReason: reason });
    await recordDecision(transaction, {
      ...key,
      action: 'reject_watch',
      affectedUserId: watch.ownerId,
      reason,
      mail: buildWatchMail('rejected', watch),
    });
  });
}

export function revokeRegistration(
  dependencies: Dependencies,
  key: ReviewKey,
  reason: string,
): Promise<void> {
  return withReviewedWatch(dependencies, key, async (transaction, watch) => {
    const status = getNextStatus(WATCH_TRANSITIONS.revoke, watch.status);
    await updateWatch(transaction, { ...watch, status, rejectReason: reason });
    await revokeCertificate(transaction, watch.id);
    await recordDecision(transaction, {
      ...key,
      action: 'revoke_registration',
      affectedUserId: watch.ownerId,
      reason,
      mail: buildWatchMail('revoked', watch),
    });
  });
}
