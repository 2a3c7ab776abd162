import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { createApp } from './app.js';
import type { Dependencies } from './dependencies.js';
import { startLedgerFeed } from './features/ledger/feed.js';
import { createAppServer } from './http/app-server.js';
import { createGracefulClose } from './http/graceful-close.js';
import { startJobRunner } from './jobs/runner.js';
import { StartupError } from './utils/startup-error.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

interface HttpServer {
  port: number;
  /** Stops accepting connections, and resolves when the requests in flight have finished. */
  close(): Promise<void>;
}

export async function startHttpServer(
  dependencies: Dependencies,
  entryMiddleware?: RequestHandler[],
): Promise<HttpServer> {
  const { PORT, LISTEN_ADDRESS } = dependencies.config;
  const server = createAppServer(createApp(dependencies, entryMiddleware));
  const closeServer = createGracefulClose(server);
  const ledgerFeed = await startLedgerFeed(server, dependencies);
  try {
    await once(server.listen(PORT, LISTEN_ADDRESS), 'listening');
  } catch (error) {
    await ledgerFeed.close();
    throw new StartupError(
      `Cannot listen on PORT ${PORT} (${(error as Error).message}). ` +
        'Stop the process that uses the port, or change PORT or LISTEN_ADDRESS.',
    );
  }
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      await Promise.all([closeServer(), ledgerFeed.close()]);
    },
  };
}

/** The listeners stay installed, because npm repeats a signal that is sent to its process group. */
function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Serves requests and runs jobs until SIGTERM or SIGINT, then shuts down gracefully. */
export async function runServer(
  dependencies: Dependencies,
  entryMiddleware?: RequestHandler[],
): Promise<void> {
  const { logger, pool, checkPool } = dependencies;
  const terminationSignal = waitForTerminationSignal();
  // Listening comes first: a process that exits on a port in use must not have locked a job.
  const httpServer = await startHttpServer(dependencies, entryMiddleware);
  const jobRunner = startJobRunner(dependencies);
  logger.info({ port: httpServer.port }, 'server listening');

  logger.info({ signal: await terminationSignal }, 'server stopping');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([httpServer.close(), jobRunner.stop()]);
  await Promise.all([pool.end(), checkPool.end()]);
  logger.info('server stopped');
}
