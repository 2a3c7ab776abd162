import { pino } from 'pino';
import { describe, expect, onTestFinished } from 'vitest';
import { loadDevConfig } from '../../dev/config.js';
import { dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { createWatch } from '../../dev/factories/watches.js';
import { parseConfig } from '../../src/config.js';
import { assertDatabaseMigrated } from '../../src/db/migration-status.js';
import { openServerPool } from '../../src/db/pool.js';
import { startHttpServer } from '../../src/server.js';
import { createServerClient } from '../support/client.js';
import { createTestDatabase } from '../support/databases.js';
import { test } from './fixtures.js';
import type { ServerProcess } from './server-process.js';

async function expectStartupError(serverProcess: ServerProcess, message: RegExp) {
  const { exitCode, stderr } = await serverProcess.waitForExit();
  expect(stderr).toMatch(message);
  expect(stderr, 'stack trace').not.toMatch(/^\s+at /m);
  expect(exitCode).toBe(1);
}

describe('the production entry', () => {
  test.for(['DATABASE_URL', 'PORT', 'PUBLIC_URL', 'STORAGE_DIRECTORY', 'SMTP_URL', 'MAIL_FROM'])(
    'has no default for %s',
    (variableName) => {
      expect(() => parseConfig({})).toThrow(`${variableName}: required but not set`);
    },
  );

  test('names a missing variable', async ({ spawnServer }) => {
    const serverProcess = spawnServer({ variables: { SMTP_URL: '' } });

    await expectStartupError(serverProcess, /SMTP_URL: required but not set/);
  });

  test('names DATABASE_URL when the database is unreachable', async ({ proxy }) => {
    proxy.dropConnections();

    const pool = openServerPool(
      loadDevConfig({ DATABASE_URL: proxy.url }),
      pino({ enabled: false }),
    );

    await expect(pool).rejects.toThrow(/^Cannot connect to PostgreSQL at DATABASE_URL/);
  });

  test('names the migrate command for an empty database', async ({ spawnServer }) => {
    const databaseName = await createTestDatabase();
    onTestFinished(() => dropDatabase(databaseName));

    const serverProcess = spawnServer({
      variables: { DATABASE_URL: getDatabaseUrl(databaseName) },
    });

    await expectStartupError(serverProcess, /DATABASE_URL .* npm run migrate/);
  });

  test('names a migration that is not applied', async ({ transaction }) => {
    await transaction.query(`DELETE FROM migrations WHERE name = '0011_alerts'`);

    await expect(assertDatabaseMigrated(transaction)).rejects.toThrow('0011_alerts');
  });

  test('names PORT when the port is in use', async ({ server }) => {
    const PORT = Number(new URL(server.url).port);
    const config = { ...server.dependencies.config, PORT };

    const secondServer = startHttpServer({ ...server.dependencies, config });

    await expect(secondServer).rejects.toThrow(new RegExp(`PORT ${PORT} .*EADDRINUSE`));
  });

  test('refuses the receipt of the dev entry', async ({ pool, spawnServer }) => {
    const watch = await createWatch(pool, { status: 'pending_payment' });
    const client = createServerClient(await spawnServer().waitForListening(), watch.owner);

    const { body } = await client.post('/payments').send({
      purpose: 'watch_registration',
      targetId: watch.id,
      status: 'succeeded',
      receipt: 'dev-approved:1',
    });

    expect(body.error.code).toBe('invalid_receipt');
    expect((await client.get(`/watches/${watch.id}`)).body.status).toBe('pending_payment');
  });
});
