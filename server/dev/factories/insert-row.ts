import { queryRow, type Database } from '../../src/db/query.js';

/** Inserts `columns` into `tableName` and returns the new id. Undefined columns take their default. */
export async function insertRow(
  database: Database,
  tableName: string,
  columns: Record<string, unknown>,
): Promise<string> {
  const entries = Object.entries(columns).filter(([, value]) => value !== undefined);
  const columnNames = entries.map(([name]) => name).join(', ');
  const placeholders = entries.map((_entry, index) => `$${index + 1}`).join(', ');
  const row = await queryRow<{ id: string }>(
    database,
    `INSERT INTO ${tableName} (${columnNames}) VALUES (${placeholders}) RETURNING id`,
    entries.map(([, value]) => value),
  );
  return row.id;
}
