import { executeStatement, type Transaction } from '../../db/query.js';
import type { LedgerEvent } from './schemas.js';

export const LEDGER_CHANNEL = 'ledger_events';

/** PostgreSQL delivers `event` to every server process when `transaction` commits. */
export function publishLedgerEvent(transaction: Transaction, event: LedgerEvent): Promise<void> {
  return executeStatement(transaction, 'SELECT pg_notify($1, $2)', [
    LEDGER_CHANNEL,
    JSON.stringify(event),
  ]);
}
