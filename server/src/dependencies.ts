import type pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import { loadBrandCatalog, type BrandCatalog } from './features/brands/catalog.js';
import { createCheckLoaders, type CheckLoaders } from './features/check/queries.js';
import { createRateLimits, type RateLimits } from './http/rate-limits.js';
import { createImageStorage, type ImageStorage } from './services/image-storage.js';
import type { Mailer } from './services/mailer.js';
import type { PushService } from './services/push.js';
import type { ReceiptVerifier } from './services/receipts/verifier.js';

/** What an entry point chooses. */
interface EntryDependencies {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  /** With connections of their own, checks do not queue behind sign-ins and uploads. */
  checkPool: pg.Pool;
  mailer: Mailer;
  pushService: PushService;
  receiptVerifier: ReceiptVerifier;
}

export interface Dependencies extends EntryDependencies {
  brandCatalog: BrandCatalog;
  checkLoaders: CheckLoaders;
  imageStorage: ImageStorage;
  rateLimits: RateLimits;
}

export async function createDependencies(
  entryDependencies: EntryDependencies,
): Promise<Dependencies> {
  const { config, pool, checkPool } = entryDependencies;
  return {
    ...entryDependencies,
    brandCatalog: await loadBrandCatalog(pool),
    checkLoaders: createCheckLoaders(checkPool),
    imageStorage: createImageStorage(config.STORAGE_DIRECTORY),
    rateLimits: createRateLimits(config, pool),
  };
}
