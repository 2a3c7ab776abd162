import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Forwards messages only: graphile-worker's metadata holds job payloads. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, message) => logger[PINO_LEVELS[level]](message));
}
