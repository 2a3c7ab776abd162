import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createApp } from './app.js';
import type { Dependencies } from './dependencies.js';
import { startLedgerFeed } from './features/ledger/feed.js';
import { startJobRunner } from './jobs/runner.js';

export interface HttpServer {
  port: number;
  /** Stops accepting connections, and resolves when the requests in flight have finished. */
  close(): Promise<void>;
}

export async function startHttpServer(
  dependencies: Dependencies,
  entryMiddleware?: RequestHandler[],
): Promise<HttpServer> {
  const server = createServer(createApp(dependencies, entryMiddleware));
  const ledgerFeed = await startLedgerFeed(server, dependencies);
  await once(server.listen(dependencies.config.PORT), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      await Promise.all([once(server.close(), 'close'), ledgerFeed.close()]);
    },
  };
}

/** Serves requests and runs jobs until SIGTERM or SIGINT, then shuts down gracefully. */
export async function runServer(
  dependencies: Dependencies,
  entryMiddleware?: RequestHandler[],
): Promise<void> {
  const { logger, pool } = dependencies;
  const terminationSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const jobRunner = await startJobRunner(dependencies);
  const httpServer = await startHttpServer(dependencies, entryMiddleware);
  logger.info({ port: httpServer.port }, 'server listening');

  await terminationSignal;
  await Promise.all([httpServer.close(), jobRunner.stop()]);
  await pool.end();
  logger.info('server stopped');
}
