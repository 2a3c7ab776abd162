import cors from 'cors';
import { runCommand } from '../src/commands/run-command.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { openServerPool } from '../src/db/pool.js';
import { createDependencies } from '../src/dependencies.js';
import { createLogger } from '../src/logger.js';
import { runServer } from '../src/server.js';
import { loadDevConfig } from './config.js';
import { createDatabaseIfMissing } from './databases.js';
import { terminalMailer } from './fakes/mailer.js';
import { createFakePushService } from './fakes/push.js';
import { fakeReceiptVerifier } from './fakes/receipt-verifier.js';
import { seedDatabaseIfEmpty } from './seed/index.js';

await runCommand(async () => {
  const config = loadDevConfig();
  // Request logs would scroll Expo's QR code and the printed mail out of the terminal.
  const logger = createLogger({ ...config, LOG_LEVEL: 'warn' });
  await createDatabaseIfMissing(decodeURIComponent(new URL(config.DATABASE_URL).pathname.slice(1)));
  await migrateDatabase(config, logger);

  const dependencies = await createDependencies({
    config,
    logger,
    pool: await openServerPool(config, logger),
    checkPool: await openServerPool(config, logger),
    mailer: terminalMailer,
    pushService: createFakePushService(),
    receiptVerifier: fakeReceiptVerifier,
  });
  await seedDatabaseIfEmpty(dependencies);
  console.log(`Starting the server on port ${config.PORT}.`);
  // Only the browser preview needs CORS: Expo serves it from another port.
  await runServer(dependencies, [cors({ exposedHeaders: 'Retry-After', maxAge: 600 })]);
});
