import type pg from 'pg';
import { rethrowDatabaseError } from './errors.js';

/** A parameter of this type must come from `withTransaction`. */
export type Transaction = pg.PoolClient;
export type Database = pg.Pool | Transaction;

/** SQL text. With a `name`, each connection prepares the statement once. */
type Statement = string | { name: string; text: string };

export async function queryRows<Row extends pg.QueryResultRow>(
  database: Database,
  statement: Statement,
  values: unknown[] = [],
): Promise<Row[]> {
  const query = typeof statement === 'string' ? { text: statement } : statement;
  const result = await database.query<Row>({ ...query, values }).catch(rethrowDatabaseError);
  return result.rows;
}

export async function queryOptionalRow<Row extends pg.QueryResultRow>(
  database: Database,
  statement: Statement,
  values?: unknown[],
): Promise<Row | null> {
  const [row] = await queryRows<Row>(database, statement, values);
  return row ?? null;
}

export async function queryRow<Row extends pg.QueryResultRow>(
  database: Database,
  statement: Statement,
  values?: unknown[],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, statement, values);
  if (row === null) throw new Error('statement returned 0 rows, expected 1');
  return row;
}

export async function executeStatement(
  database: Database,
  statement: Statement,
  values?: unknown[],
): Promise<void> {
  await queryRows(database, statement, values);
}
