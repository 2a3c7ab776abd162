import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { RequestHandler } from 'express';
import { runOnce } from 'graphile-worker';
import { loadDevConfig } from '../../dev/config.js';
import { getDatabaseUrl } from '../../dev/databases.js';
import { createFakePushService } from '../../dev/fakes/push.js';
import { fakeReceiptVerifier } from '../../dev/fakes/receipt-verifier.js';
import type { Variables } from '../../src/config.js';
import { openServerPool } from '../../src/db/pool.js';
import { createDependencies, type Dependencies } from '../../src/dependencies.js';
import { createRunnerOptions } from '../../src/jobs/runner.js';
import { createLogger } from '../../src/logger.js';
import { startHttpServer } from '../../src/server.js';
import type { MailContent } from '../../src/services/mailer.js';

export interface TestServerOptions {
  variables?: Variables;
  services?: Partial<Pick<Dependencies, 'mailer' | 'pushService' | 'receiptVerifier'>>;
  entryMiddleware?: RequestHandler[];
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the HTTP server on a free port. Jobs run only when the test calls `runPendingJobs`. */
export async function startTestServer(databaseName: string, options: TestServerOptions = {}) {
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'lugmark-test-'));
  const config = loadDevConfig({
    DATABASE_URL: getDatabaseUrl(databaseName),
    DATABASE_POOL_SIZE: '5',
    LISTEN_ADDRESS: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://lugmark.test',
    STORAGE_DIRECTORY: storageDirectory,
    LOG_LEVEL: 'info',
    ...options.variables,
  });
  const logLines: string[] = [];
  const sentMail: (MailContent & { recipient: string })[] = [];
  const pushService = createFakePushService();
  const logger = createLogger(config, { write: (line) => logLines.push(line) });
  const pool = await openServerPool(config, logger);
  const dependencies = await createDependencies({
    config,
    logger,
    pool,
    checkPool: pool,
    mailer: {
      async sendMail(recipient, content) {
        sentMail.push({ recipient, ...content });
      },
    },
    pushService,
    receiptVerifier: fakeReceiptVerifier,
    ...options.services,
  });
  const httpServer = await startHttpServer(dependencies, options.entryMiddleware);

  return {
    url: `http://127.0.0.1:${httpServer.port}`,
    dependencies,
    logLines,
    sentMail,
    pushService,
    runPendingJobs: () => runOnce(createRunnerOptions(dependencies)),
    async close() {
      await httpServer.close();
      await pool.end();
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
