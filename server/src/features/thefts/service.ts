import type { Transaction } from '../../db/query.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { assertRecentAuthentication } from '../../http/authentication.js';
import { ApiError, requireResource } from '../../http/errors.js';
import type { OwnedResourceKey } from '../../http/ownership.js';
import { enqueueUserMail } from '../../jobs/send-mail.js';
import { assertTransitionAllowed, getNextStatus } from '../../utils/lifecycle.js';
import type { SessionUser } from '../accounts/sessions.js';
import { enqueueTheftAlert } from '../alerts/jobs.js';
import { toLedgerEntry, type LedgerRow } from '../ledger/entries.js';
import { publishLedgerEvent } from '../ledger/events.js';
import {
  assertNoConflictOfInterest,
  recordDecision,
  type ReviewKey,
} from '../moderation/decisions.js';
import { assertSerialAbsent } from '../serials/schemas.js';
import { WATCH_TRANSITIONS } from '../watches/lifecycle.js';
import { buildWatchMail } from '../watches/mail.js';
import { changeOwnWatch } from '../watches/ownership.js';
import { lockWatch, updateWatch } from '../watches/queries.js';
import type { Watch } from '../watches/schemas.js';
import {
  findTheftReport,
  insertTheftReport,
  markTheftReportClosed,
  updatePoliceRef,
} from './queries.js';
import type { TheftReportBody } from './schemas.js';

/** The report, its ledger event and its alert commit together. */
export function reportTheft(
  dependencies: Dependencies,
  key: OwnedResourceKey,
  body: TheftReportBody,
): Promise<Watch> {
  return changeOwnWatch(dependencies, key, async (transaction, watch) => {
    // A retry after a lost response succeeds without a second report or alert.
    if (watch.theftReport) {
      if (body.policeRef) await updatePoliceRef(transaction, watch.id, body.policeRef);
      return;
    }

    const status = getNextStatus(WATCH_TRANSITIONS.reportStolen, watch.status);
    assertSerialAbsent(watch.serial, { region: body.region });
    await updateWatch(transaction, { ...watch, status });
    const report = await insertTheftReport(transaction, watch, body);
    await publishLedgerEvent(transaction, { type: 'reported', entry: toLedgerEntry(report) });
    await enqueueTheftAlert(transaction, report.id);
  });
}

export function setPoliceRef(
  dependencies: Dependencies,
  key: OwnedResourceKey,
  policeRef: string | null,
): Promise<Watch> {
  return changeOwnWatch(dependencies, key, async (transaction, watch) => {
    assertTransitionAllowed(WATCH_TRANSITIONS.editTheftReport, watch.status);
    await updatePoliceRef(transaction, watch.id, policeRef);
  });
}

async function closeTheftReport(transaction: Transaction, reportId: string): Promise<LedgerRow> {
  const report = await markTheftReportClosed(transaction, reportId);
  if (report === null)
    throw new ApiError('invalid_transition', { message: 'This theft report is already closed.' });
  await publishLedgerEvent(transaction, { type: 'closed', entry: toLedgerEntry(report) });
  return report;
}

export function markWatchRecovered(
  dependencies: Dependencies,
  user: SessionUser,
  watchId: string,
): Promise<Watch> {
  return changeOwnWatch(
    dependencies,
    { id: watchId, ownerId: user.id },
    async (transaction, watch) => {
      const status = getNextStatus(WATCH_TRANSITIONS.markRecovered, watch.status);
      assertRecentAuthentication(user);
      await updateWatch(transaction, { ...watch, status });
      await closeTheftReport(transaction, requireResource(watch.theftReport).id);
      await enqueueUserMail(transaction, user.id, buildWatchMail('recovered', watch));
    },
  );
}

export function confirmRecovery(dependencies: Dependencies, key: OwnedResourceKey): Promise<Watch> {
  return changeOwnWatch(dependencies, key, async (transaction, watch) => {
    const status = getNextStatus(WATCH_TRANSITIONS.confirmRecovery, watch.status);
    await updateWatch(transaction, { ...watch, status });
  });
}

export function closeTheftReportAsModerator(
  { pool }: Dependencies,
  key: ReviewKey,
  reason: string,
): Promise<void> {
  return withTransaction(pool, async (transaction) => {
    const { watchId } = requireResource(await findTheftReport(transaction, key.targetId));
    // The watch is locked before its report, in the same order as in the owner's requests.
    const watch = watchId === null ? null : await lockWatch(transaction, watchId);
    const report = await closeTheftReport(transaction, key.targetId);
    if (watch) {
      assertNoConflictOfInterest(key.moderatorId, watch.ownerId);
      const status = getNextStatus(WATCH_TRANSITIONS.markRecovered, watch.status);
      await updateWatch(transaction, { ...watch, status });
    }
    await recordDecision(transaction, {
      ...key,
      action: 'close_theft_report',
      affectedUserId: watch?.ownerId ?? null,
      reason,
      mail: buildWatchMail('reportClosed', report),
    });
  });
}
