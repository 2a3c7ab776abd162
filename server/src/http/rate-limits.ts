import { hash } from 'node:crypto';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config.js';
import { rethrowDatabaseError } from '../db/errors.js';
import { ApiError } from './errors.js';

const WINDOW_SECONDS = { 'a minute': 60, 'in 15 minutes': 900, 'an hour': 3_600, 'a day': 86_400 };
type Window = keyof typeof WINDOW_SECONDS;

interface RateLimit {
  /** Counts one event for `key`. Throws `rate_limited` past the limit. */
  consumePoint(key: string): Promise<void>;
}

interface RefundableRateLimit extends RateLimit {
  /** A limit on failures consumes before the attempt and refunds on success, which has no race. */
  refundPoint(key: string): Promise<void>;
}

export interface RateLimits {
  lookups: RateLimit;
  failedLoginsPerEmail: RefundableRateLimit;
  failedLoginsPerAddress: RefundableRateLimit;
  wrongPasswords: RefundableRateLimit;
  signups: RateLimit;
  passwordResets: RateLimit;
  posts: RateLimit;
  reports: RateLimit;
  uploads: RateLimit;
}

/** rate-limiter-flexible rejects with a `RateLimiterRes` past the limit, else with a store error. */
function rethrowLimiterError(rejection: unknown, limitDescription: string): never {
  if (!(rejection instanceof RateLimiterRes)) rethrowDatabaseError(rejection);
  throw new ApiError('rate_limited', {
    message: `You’ve reached the limit of ${limitDescription}. Try again later.`,
    retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
  });
}

/** Counts in this process. A database counter would add a write to every check. */
function createMemoryLimit(points: number, eventName: string, window: Window): RateLimit {
  const limiter = new RateLimiterMemory({ points, duration: WINDOW_SECONDS[window] });
  return {
    async consumePoint(key) {
      await limiter
        .consume(key)
        .catch((rejection) => rethrowLimiterError(rejection, `${points} ${eventName} ${window}`));
    },
  };
}

/** Counts across processes. Keys are stored hashed because they hold e-mail and IP addresses. */
function createDatabaseLimit(
  pool: pg.Pool,
  points: number,
  eventName: string,
  window: Window,
): RefundableRateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: eventName,
    points,
    duration: WINDOW_SECONDS[window],
  });
  return {
    async consumePoint(key) {
      await limiter
        .consume(hash('sha256', key))
        .catch((rejection) => rethrowLimiterError(rejection, `${points} ${eventName} ${window}`));
    },
    async refundPoint(key) {
      await limiter.reward(hash('sha256', key)).catch(rethrowDatabaseError);
    },
  };
}

function createLookupLimit(config: Config): RateLimit {
  const minuteLimit = createMemoryLimit(config.RATE_LIMIT_LOOKUPS_PER_MINUTE, 'checks', 'a minute');
  const dayLimit = createMemoryLimit(config.RATE_LIMIT_LOOKUPS_PER_DAY, 'checks', 'a day');
  return {
    async consumePoint(key) {
      await minuteLimit.consumePoint(key);
      await dayLimit.consumePoint(key);
    },
  };
}

export function createRateLimits(config: Config, pool: pg.Pool): RateLimits {
  return {
    lookups: createLookupLimit(config),
    failedLoginsPerEmail: createDatabaseLimit(
      pool,
      config.RATE_LIMIT_FAILED_LOGINS_PER_EMAIL,
      'failed sign-ins',
      'in 15 minutes',
    ),
    failedLoginsPerAddress: createDatabaseLimit(
      pool,
      config.RATE_LIMIT_FAILED_LOGINS_PER_ADDRESS,
      'failed sign-ins from this network',
      'in 15 minutes',
    ),
    wrongPasswords: createDatabaseLimit(
      pool,
      config.RATE_LIMIT_WRONG_PASSWORDS_PER_USER,
      'wrong passwords',
      'in 15 minutes',
    ),
    signups: createDatabaseLimit(pool, config.RATE_LIMIT_SIGNUPS_PER_HOUR, 'sign-ups', 'an hour'),
    passwordResets: createDatabaseLimit(
      pool,
      config.RATE_LIMIT_RESETS_PER_HOUR,
      'reset codes',
      'an hour',
    ),
    posts: createDatabaseLimit(pool, config.RATE_LIMIT_POSTS_PER_HOUR, 'posts', 'an hour'),
    reports: createDatabaseLimit(pool, config.RATE_LIMIT_REPORTS_PER_DAY, 'reports', 'a day'),
    uploads: createDatabaseLimit(pool, config.RATE_LIMIT_UPLOADS_PER_DAY, 'uploads', 'a day'),
  };
}
