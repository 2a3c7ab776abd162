import type pg from 'pg';
import { DatabaseUnavailableError, rethrowDatabaseError } from './errors.js';
import { executeStatement, type Transaction } from './query.js';

/**
 * Commits when `callback` resolves and rolls back when it rejects. `callback` must not use `pool`:
 * waiting for a second connection while holding one can deadlock the pool.
 */
export async function withTransaction<Result>(
  pool: pg.Pool,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(rethrowDatabaseError);
  let isConnectionBroken = false;
  try {
    await executeStatement(client, 'BEGIN');
    const result = await callback(client);
    await executeStatement(client, 'COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK would queue behind a statement that timed out. Closing the connection rolls back.
    isConnectionBroken = error instanceof DatabaseUnavailableError;
    if (!isConnectionBroken) {
      await client.query('ROLLBACK').catch(() => {
        isConnectionBroken = true;
      });
    }
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
