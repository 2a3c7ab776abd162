import { cp } from 'node:fs/promises';
import path from 'node:path';
import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { dropDatabase } from '../../server/dev/databases.js';
import type { FactoryUser } from '../../server/dev/factories/users.js';
import { createAppPreviewMiddleware } from '../../server/test/support/app-preview.js';
import { createServerClient } from '../../server/test/support/client.js';
import { createTestDatabase } from '../../server/test/support/databases.js';
import { startTestServer, type TestServer } from '../../server/test/support/test-server.js';

export const PASSWORD = 'lugmark-dev';
/** Chromium itself logs every failed request, including those that a test causes on purpose. */
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

export interface AppOptions extends BrowserContextOptions {
  /** The local part of a sample account's e-mail address. Without it, the user is a visitor. */
  account?: string;
  /** A link that opens the app, such as /c/CODE. */
  linkPath?: string;
}

interface Fixtures {
  /** A server on its own copy of the sample data. */
  server: TestServer;
  /** The server's database, for the factories. */
  database: TestServer['dependencies']['pool'];
  /** Opens the app in a new browser context, which stands for one phone. */
  openApp: (options?: AppOptions) => Promise<Page>;
}

async function createAccountSession(server: TestServer, account: string) {
  const response = await createServerClient(server)
    .post('/auth/login')
    .send({ email: `${account}@lugmark.test`, password: PASSWORD })
    .expect(200);
  return response.body;
}

/** Returns a sample account in the form that the factories and `createServerClient` take. */
export async function getSampleUser(server: TestServer, account: string): Promise<FactoryUser> {
  const { user, token } = await createAccountSession(server, account);
  return { ...user, token, password: PASSWORD };
}

async function createStorageState(server: TestServer, account: string) {
  const value = JSON.stringify(await createAccountSession(server, account));
  return {
    cookies: [],
    origins: [{ origin: server.url, localStorage: [{ name: 'lugmark.dev.session', value }] }],
  };
}

export const test = baseTest.extend<Fixtures>({
  server: async ({}, provideFixture) => {
    const runDirectory = process.env.E2E_RUN_DIRECTORY!;
    const databaseName = await createTestDatabase(process.env.E2E_TEMPLATE_DATABASE);
    const server = await startTestServer(databaseName, {
      variables: { PUBLIC_URL: 'http://localhost:4000' },
      entryMiddleware: createAppPreviewMiddleware(path.join(runDirectory, 'app')),
    });
    await cp(path.join(runDirectory, 'storage'), server.dependencies.config.STORAGE_DIRECTORY, {
      recursive: true,
    });
    await provideFixture(server);
    await server.close();
    await dropDatabase(databaseName);
  },

  database: ({ server }, provideFixture) => provideFixture(server.dependencies.pool),

  openApp: async ({ browser, server }, provideFixture) => {
    const pages: Page[] = [];
    const consoleProblems: string[] = [];
    await provideFixture(async ({ account, linkPath = '/', ...contextOptions } = {}) => {
      const storageState = account ? await createStorageState(server, account) : undefined;
      const context = await browser.newContext({ storageState, ...contextOptions });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => consoleProblems.push(error.message));
      page.on('console', (message) => {
        const isProblem =
          ['warning', 'error'].includes(message.type()) && !NETWORK_LOG.test(message.text());
        if (isProblem) consoleProblems.push(message.text());
      });
      await page.goto(server.url + linkPath);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(consoleProblems).toEqual([]);
  },
});
