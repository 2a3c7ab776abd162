import type { Transaction } from '../../db/query.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { PushPayload, PushService } from '../../services/push.js';
import { findLedgerEntry } from '../ledger/queries.js';
import { buildAlertPayload, buildDigestPayload } from './payloads.js';
import {
  deferPendingAlerts,
  deletePendingAlerts,
  findNextAlert,
  getDailyPushCount,
  incrementDailyPushCount,
  listDueDigestAlerts,
  listOptedInUserIds,
  tryLockAlerts,
  type PendingAlert,
} from './queries.js';

const MAX_PUSHES_PER_DAY = 20;
const RECIPIENT_BATCH_SIZE = 1_000;

/** Sends `payload` to every opted-in user, except one who reported all of `alerts`. */
async function broadcastPush(
  transaction: Transaction,
  pushService: PushService,
  alerts: PendingAlert[],
  payload: PushPayload,
): Promise<void> {
  let userIds: string[] = [];
  do {
    userIds = await listOptedInUserIds(transaction, userIds.at(-1), RECIPIENT_BATCH_SIZE);
    const recipientIds = userIds.filter((userId) =>
      alerts.some((alert) => alert.ownerId !== userId),
    );
    if (recipientIds.length > 0) await pushService.send(recipientIds, payload);
  } while (userIds.length === RECIPIENT_BATCH_SIZE);
  await incrementDailyPushCount(transaction);
}

async function sendDigest(
  transaction: Transaction,
  pushService: PushService,
  alerts: PendingAlert[],
): Promise<void> {
  const openAlerts = alerts.filter((alert) => alert.isReportOpen);
  if (openAlerts.length > 0)
    await broadcastPush(
      transaction,
      pushService,
      openAlerts,
      buildDigestPayload(openAlerts.length),
    );
  await deletePendingAlerts(transaction, alerts);
}

async function sendOrDeferAlert(
  transaction: Transaction,
  pushService: PushService,
  alert: PendingAlert,
): Promise<void> {
  if ((await getDailyPushCount(transaction)) >= MAX_PUSHES_PER_DAY)
    return deferPendingAlerts(transaction);

  const entry = await findLedgerEntry(transaction, alert.theftReportId);
  if (entry) await broadcastPush(transaction, pushService, [alert], buildAlertPayload(entry));
  await deletePendingAlerts(transaction, [alert]);
}

/** Sends at most one push, a due digest first. Returns false when there was nothing to do. */
async function processNextAlert(
  transaction: Transaction,
  pushService: PushService,
): Promise<boolean> {
  if (!(await tryLockAlerts(transaction))) return false;

  const digestAlerts = await listDueDigestAlerts(transaction);
  if (digestAlerts.length > 0) {
    await sendDigest(transaction, pushService, digestAlerts);
    return true;
  }
  const alert = await findNextAlert(transaction);
  if (alert) await sendOrDeferAlert(transaction, pushService, alert);
  return alert !== null;
}

/** A failed push rolls back its transaction, so its alert stays pending and is not counted. */
export async function sendPendingAlerts({ pool, pushService }: Dependencies): Promise<void> {
  let hasProcessedAlert: boolean;
  do {
    hasProcessedAlert = await withTransaction(pool, (transaction) =>
      processNextAlert(transaction, pushService),
    );
  } while (hasProcessedAlert);
}
