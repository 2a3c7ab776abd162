import { randomBytes } from 'node:crypto';
import { pino } from 'pino';
import { loadDevConfig } from '../../dev/config.js';
import { createDatabaseIfMissing, getDatabaseUrl } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import type { Database } from '../../src/db/query.js';

/** Creates a database with a unique name, and returns the name. */
export async function createTestDatabase(templateName?: string) {
  const databaseName = `lugmark_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(databaseName, templateName);
  return databaseName;
}

export async function createMigratedDatabase() {
  const databaseName = await createTestDatabase();
  const config = loadDevConfig({ DATABASE_URL: getDatabaseUrl(databaseName) });
  await migrateDatabase(config, pino({ enabled: false }));
  return databaseName;
}

/** Deletes every row that a migration did not insert. DELETE is faster than TRUNCATE on few rows. */
export async function clearDatabase(database: Database) {
  const { rows } = await database.query(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public' AND tablename NOT IN ('brands', 'migrations')`,
  );
  const tableNames = ['users', ...rows.map((row) => row.tablename)];
  await database.query(tableNames.map((tableName) => `DELETE FROM ${tableName}`).join(';'));
  await database.query(
    'SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
  );
}
