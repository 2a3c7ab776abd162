import type pg from 'pg';
import { vi } from 'vitest';

/** Polls until `getValue` returns a truthy value. The timeout allows for a slow machine. */
export function waitUntil<Value>(getValue: () => Value | Promise<Value>) {
  return vi.waitUntil(getValue, { timeout: 30_000, interval: 20 });
}

/** Waits until `statementCount` statements in the database of `pool` are blocked by a lock. */
export function waitForBlockedStatements(pool: pg.Pool, statementCount = 1) {
  return waitUntil(async () => {
    const { rows } = await pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length >= statementCount;
  });
}

export function waitForEmptyJobQueue(pool: pg.Pool) {
  return waitUntil(
    async () => (await pool.query('SELECT FROM graphile_worker.jobs')).rowCount === 0,
  );
}
