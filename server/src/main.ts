import { runCommand } from './commands/run-command.js';
import { loadVariables, parseConfig } from './config.js';
import { assertDatabaseMigrated } from './db/migration-status.js';
import { openServerPool } from './db/pool.js';
import { createDependencies } from './dependencies.js';
import { createLogger } from './logger.js';
import { runServer } from './server.js';
import { createSmtpMailer } from './services/mailer.js';
import { createLoggingPushService } from './services/push.js';
import { createStoreReceiptVerifier } from './services/receipts/store-verifier.js';

await runCommand(async () => {
  const config = parseConfig(loadVariables());
  const logger = createLogger(config);
  const pool = await openServerPool(config, logger);
  await assertDatabaseMigrated(pool);
  const dependencies = await createDependencies({
    config,
    logger,
    pool,
    checkPool: await openServerPool(config, logger),
    mailer: createSmtpMailer(config),
    pushService: createLoggingPushService(pool, logger),
    receiptVerifier: await createStoreReceiptVerifier(config, logger),
  });
  await runServer(dependencies);
});
