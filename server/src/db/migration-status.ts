import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { StartupError } from '../utils/startup-error.js';
import { queryRow, queryRows, type Database } from './query.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
export const MIGRATIONS_TABLE = 'migrations';

async function listAppliedMigrations(database: Database): Promise<string[]> {
  const { hasTable } = await queryRow<{ hasTable: boolean }>(
    database,
    'SELECT to_regclass($1) IS NOT NULL AS "hasTable"',
    [MIGRATIONS_TABLE],
  );
  if (!hasTable) return [];
  const rows = await queryRows<{ name: string }>(database, `SELECT name FROM ${MIGRATIONS_TABLE}`);
  return rows.map((row) => row.name);
}

/** Throws a `StartupError` that names the first migration file that is not applied. */
export async function assertDatabaseMigrated(database: Database): Promise<void> {
  const appliedNames = await listAppliedMigrations(database);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingName = fileNames
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.basename(fileName, '.sql'))
    .sort()
    .find((name) => !appliedNames.includes(name));
  if (pendingName !== undefined) {
    throw new StartupError(
      `The database at DATABASE_URL lacks the migration ${pendingName}. Run: npm run migrate`,
    );
  }
}
