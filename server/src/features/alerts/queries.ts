import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../db/query.js';

export interface PendingAlert {
  theftReportId: string;
  isReportOpen: boolean;
  /** Null once the owner has deleted the account. */
  ownerId: string | null;
}

const SELECT_PENDING_ALERTS = `
  SELECT report.id AS "theftReportId", report.closed_at IS NULL AS "isReportOpen",
    watch.owner_id AS "ownerId"
  FROM pending_alerts alert
  JOIN theft_reports report ON report.id = alert.theft_report_id
  LEFT JOIN watches watch ON watch.id = report.watch_id`;

export function insertPendingAlert(database: Database, theftReportId: string): Promise<void> {
  return executeStatement(database, 'INSERT INTO pending_alerts (theft_report_id) VALUES ($1)', [
    theftReportId,
  ]);
}

/** Returns false if another transaction is sending alerts. */
export async function tryLockAlerts(transaction: Transaction): Promise<boolean> {
  const row = await queryRow<{ isLocked: boolean }>(
    transaction,
    `SELECT pg_try_advisory_xact_lock(hashtext('pending_alerts')) AS "isLocked"`,
  );
  return row.isLocked;
}

export function findNextAlert(database: Database): Promise<PendingAlert | null> {
  return queryOptionalRow(
    database,
    `${SELECT_PENDING_ALERTS} WHERE deferred_on IS NULL ORDER BY alert.id LIMIT 1`,
  );
}

export function listDueDigestAlerts(database: Database): Promise<PendingAlert[]> {
  return queryRows(database, `${SELECT_PENDING_ALERTS} WHERE deferred_on < get_utc_date()`);
}

export function deferPendingAlerts(database: Database): Promise<void> {
  return executeStatement(
    database,
    'UPDATE pending_alerts SET deferred_on = get_utc_date() WHERE deferred_on IS NULL',
  );
}

export function deletePendingAlerts(database: Database, alerts: PendingAlert[]): Promise<void> {
  return executeStatement(database, 'DELETE FROM pending_alerts WHERE theft_report_id = ANY ($1)', [
    alerts.map((alert) => alert.theftReportId),
  ]);
}

export async function getDailyPushCount(database: Database): Promise<number> {
  const row = await queryOptionalRow<{ pushCount: number }>(
    database,
    'SELECT push_count AS "pushCount" FROM daily_push_counts WHERE day = get_utc_date()',
  );
  return row?.pushCount ?? 0;
}

export function incrementDailyPushCount(database: Database): Promise<void> {
  return executeStatement(
    database,
    `INSERT INTO daily_push_counts (day, push_count) VALUES (get_utc_date(), 1)
     ON CONFLICT (day) DO UPDATE SET push_count = daily_push_counts.push_count + 1`,
  );
}

/** One JSON array costs the event loop much less than a row for each user. */
export async function listOptedInUserIds(
  database: Database,
  afterUserId: string | undefined,
  limit: number,
): Promise<string[]> {
  const { userIds } = await queryRow<{ userIds: string[] }>(
    database,
    `SELECT to_json(ARRAY(
       SELECT id FROM users WHERE push_opt_in AND ($1::uuid IS NULL OR id > $1) ORDER BY id LIMIT $2
     )) AS "userIds"`,
    [afterUserId, limit],
  );
  return userIds;
}
