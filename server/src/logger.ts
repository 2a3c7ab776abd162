import { destination, pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.js';

/** Logs named properties only: `detail` of a pg error holds column values, such as a serial. */
function serializeError(error: Error & { code?: unknown }): object {
  return {
    type: error.name,
    code: error.code,
    stack: error.stack,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(
  config: Config,
  stream: DestinationStream = destination({ sync: false, minLength: 4096, periodicFlush: 500 }),
): Logger {
  return pino({ level: config.LOG_LEVEL, serializers: { err: serializeError } }, stream);
}
