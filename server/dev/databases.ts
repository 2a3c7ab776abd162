import pg from 'pg';
import { pino } from 'pino';
import { openPool } from '../src/db/pool.js';
import { queryRows } from '../src/db/query.js';
import { loadDevConfig } from './config.js';

/** Returns the URL of the database `databaseName` on the server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(loadDevConfig().DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function queryMaintenanceDatabase(statement: string, values?: unknown[]): Promise<object[]> {
  const config = loadDevConfig({ DATABASE_URL: getDatabaseUrl('postgres') });
  const pool = await openPool(config, pino({ enabled: false }));
  try {
    return await queryRows(pool, statement, values);
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const matches = await queryMaintenanceDatabase('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (matches.length > 0) return;
  await queryMaintenanceDatabase(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryMaintenanceDatabase(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
