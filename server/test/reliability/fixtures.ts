import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type pg from 'pg';
import { getDatabaseUrl } from '../../dev/databases.js';
import { startJobRunner, type JobRunner } from '../../src/jobs/runner.js';
import { test as baseTest } from '../support/fixtures.js';
import type { TestServer, TestServerOptions } from '../support/test-server.js';
import { startDatabaseProxy, type DatabaseProxy } from './database-proxy.js';
import {
  spawnServerProcess,
  type ServerProcess,
  type ServerProcessOptions,
} from './server-process.js';
import { startSmtpServer, type TestSmtpServer } from './smtp-server.js';

interface Fixtures {
  proxy: DatabaseProxy;
  smtp: TestSmtpServer;
  /** An open transaction. Its locks suspend a request or job at a known statement. */
  transaction: pg.PoolClient;
  /** Starts a server whose jobs run continuously, as in production. */
  startServerWithJobs: (options?: TestServerOptions) => Promise<TestServer>;
  /** Runs the production entry on the test database, and kills it after the test. */
  spawnServer: (options?: ServerProcessOptions) => ServerProcess;
}

export const test = baseTest.extend<Fixtures>({
  proxy: async ({ databaseName }, use) => {
    const proxy = await startDatabaseProxy(databaseName);
    await use(proxy);
    await proxy.close();
  },
  smtp: async ({}, use) => {
    const smtp = await startSmtpServer();
    await use(smtp);
    await smtp.close();
  },
  transaction: async ({ pool }, use) => {
    const client = await pool.connect();
    await client.query('BEGIN');
    await use(client);
    client.release(true);
  },
  startServerWithJobs: async ({ startServer }, use) => {
    const jobRunners: JobRunner[] = [];
    await use(async (options) => {
      const server = await startServer(options);
      jobRunners.push(startJobRunner(server.dependencies));
      return server;
    });
    await Promise.all(jobRunners.map((jobRunner) => jobRunner.stop()));
  },
  spawnServer: async ({ databaseName, smtp }, use) => {
    const storageDirectory = await mkdtemp(path.join(tmpdir(), 'lugmark-test-'));
    const serverProcesses: ServerProcess[] = [];
    await use((options) => {
      const variables = {
        DATABASE_URL: getDatabaseUrl(databaseName),
        LISTEN_ADDRESS: '127.0.0.1',
        PORT: '0',
        PUBLIC_URL: 'https://lugmark.test',
        STORAGE_DIRECTORY: storageDirectory,
        SMTP_URL: smtp.url,
        MAIL_FROM: 'no-reply@lugmark.test',
        LOG_LEVEL: 'info',
        ...options?.variables,
      };
      const serverProcess = spawnServerProcess({ ...options, variables });
      serverProcesses.push(serverProcess);
      return serverProcess;
    });
    for (const serverProcess of serverProcesses) {
      serverProcess.sendSignal('SIGKILL');
      await serverProcess.waitForExit();
    }
    await rm(storageDirectory, { recursive: true });
  },
});
