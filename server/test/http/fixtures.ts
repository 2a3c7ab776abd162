import { loadDevConfig } from '../../dev/config.js';
import { test as baseTest } from '../support/fixtures.js';
import { startTestServer, type TestServer } from '../support/test-server.js';

const rateLimitNames = Object.keys(loadDevConfig()).filter((name) =>
  name.startsWith('RATE_LIMIT_'),
);

const variables = {
  ...Object.fromEntries(rateLimitNames.map((name) => [name, '1000000'])),
  IOS_TEAM_ID: 'TEAM123456',
  ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB',
};

interface Fixtures {
  /** One server for a file that sweeps every route. Rows of earlier tests stay in its database. */
  sharedServer: TestServer;
}

export const test = baseTest.extend<Fixtures>({
  sharedServer: [
    async ({ databaseName }, use) => {
      const server = await startTestServer(databaseName, { variables });
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
});
