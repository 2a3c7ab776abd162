import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import type { Logger } from 'pino';
import type { Config } from '../config.js';
import { createJobLogger } from '../jobs/logger.js';
import { MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from './migration-status.js';
import { openPool } from './pool.js';

/** Applies the pending migrations of the job queue and of the application. */
export async function migrateDatabase(config: Config, logger: Logger): Promise<void> {
  const pool = await openPool(config, logger);
  await migrateJobQueue({ pgPool: pool, logger: createJobLogger(logger) });
  await pool.end();
  await runMigrations({
    databaseUrl: config.DATABASE_URL,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: MIGRATIONS_TABLE,
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger,
  });
}
