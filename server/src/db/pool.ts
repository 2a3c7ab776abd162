import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.js';
import { StartupError } from '../utils/startup-error.js';

/** Releases the locks of a process that lost its network. A push is sent inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
/**
 * In the directory search, an 8-letter word matches with 2 letters swapped (0.385), but does not
 * match a word that shares only its first 3 letters (0.375).
 */
const TYPO_SIMILARITY_THRESHOLD = 0.38;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
// Rows carry dates in the API's formats. The default parser turns a DATE into local midnight.
pg.types.setTypeParser(DATE, (value) => value);
pg.types.setTypeParser(TIMESTAMPTZ, (value) => new Date(value).toISOString());
pg.types.setTypeParser(INT8, Number);

/** Creates the connection pool and verifies that the database answers. */
export async function openPool(
  config: Config,
  logger: Logger,
  poolOptions: pg.PoolConfig = {},
): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: config.DATABASE_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation takes longer than these queries do. The default page cost assumes hard disks.
    options: `-c jit=off -c random_page_cost=1.1 -c pg_trgm.word_similarity_threshold=${TYPO_SIMILARITY_THRESHOLD}`,
    ...poolOptions,
  });

  // Without listeners, a dropped connection terminates the process.
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, 'database connection lost');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at DATABASE_URL (${message || code}). ` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env.',
    );
  }
  return pool;
}

/** A pool for requests and jobs: a statement fails after DATABASE_TIMEOUT_MS. */
export function openServerPool(config: Config, logger: Logger): Promise<pg.Pool> {
  return openPool(config, logger, {
    // PostgreSQL enforces statement_timeout. pg enforces query_timeout when no answer arrives.
    statement_timeout: config.DATABASE_TIMEOUT_MS,
    query_timeout: config.DATABASE_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
}
