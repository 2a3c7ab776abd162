import { queryOptionalRow, queryRow, type Database } from '../../db/query.js';
import type { Payment } from './schemas.js';

const PAYMENT_COLUMNS =
  'id, purpose, target_id AS "targetId", status, provider_ref AS "providerRef"';

/** An SQL condition: the latest payment for the column `targetId` failed or was cancelled. */
export function buildFailedPaymentCondition(targetId: string): string {
  return `(SELECT status FROM payments WHERE target_id = ${targetId} ORDER BY created_at DESC LIMIT 1)
    IS NOT DISTINCT FROM 'failed'`;
}

/** Returns null if a succeeded payment already has this `providerRef`. */
export function insertPayment(
  database: Database,
  userId: string,
  { purpose, targetId, status, providerRef }: Omit<Payment, 'id'>,
): Promise<Payment | null> {
  return queryOptionalRow(
    database,
    `INSERT INTO payments (user_id, purpose, target_id, status, provider_ref)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING ${PAYMENT_COLUMNS}`,
    [userId, purpose, targetId, status, providerRef],
  );
}

export function getSucceededPayment(database: Database, providerRef: string): Promise<Payment> {
  return queryRow(
    database,
    `SELECT ${PAYMENT_COLUMNS} FROM payments WHERE provider_ref = $1 AND status = 'succeeded'`,
    [providerRef],
  );
}
