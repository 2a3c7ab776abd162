import type pg from 'pg';
import { pino } from 'pino';
import { test as baseTest, inject } from 'vitest';
import { loadDevConfig } from '../../dev/config.js';
import { dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { openPool } from '../../src/db/pool.js';
import { createServerClient, type Client } from './client.js';
import { clearDatabase, createTestDatabase } from './databases.js';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server.js';

interface Fixtures {
  databaseName: string;
  /** Connects to the test file's database, which is empty when a test starts. */
  pool: pg.Pool;
  /** Starts a server with its own options on that database, and closes it after the test. */
  startServer: (options?: TestServerOptions) => Promise<TestServer>;
  server: TestServer;
  visitor: Client;
  createClient: (user: { token: string }) => Client;
}

export const test = baseTest.extend<Fixtures>({
  databaseName: [
    async ({}, use) => {
      const databaseName = await createTestDatabase(inject('templateDatabaseName'));
      await use(databaseName);
      await dropDatabase(databaseName);
    },
    { scope: 'file' },
  ],
  pool: async ({ databaseName }, use) => {
    const config = loadDevConfig({
      DATABASE_URL: getDatabaseUrl(databaseName),
      DATABASE_POOL_SIZE: '4',
    });
    const pool = await openPool(config, pino({ enabled: false }));
    await clearDatabase(pool);
    await use(pool);
    await pool.end();
  },
  startServer: async ({ databaseName, pool }, use) => {
    // Depending on `pool` orders this fixture after the database is cleared.
    void pool;
    const servers: TestServer[] = [];
    await use(async (options) => {
      const server = await startTestServer(databaseName, options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.close()));
  },
  server: async ({ startServer }, use) => use(await startServer()),
  visitor: ({ server }, use) => use(createServerClient(server)),
  createClient: ({ server }, use) => use((user) => createServerClient(server, user)),
});
