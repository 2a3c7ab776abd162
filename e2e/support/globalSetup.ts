import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { dropDatabase } from '../../server/dev/databases.js';
import { createSeededDatabase } from '../../server/test/support/seeded-database.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

async function exportPreview(outputDirectory: string) {
  // Metro caches inlined variables, so this export keeps its cache apart from `npm run dev`.
  const cacheDirectory = path.join(ROOT_DIRECTORY, 'node_modules/.cache/e2e');
  await mkdir(cacheDirectory, { recursive: true });
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      env: {
        ...process.env,
        TMPDIR: cacheDirectory,
        EXPO_PUBLIC_API_URL: '/',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
}

/** Exports the dev entry for the browser, and seeds the database that each test copies. */
export default async function prepareTestRun() {
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'lugmark-e2e-'));
  await exportPreview(path.join(runDirectory, 'app'));
  const databaseName = await createSeededDatabase(path.join(runDirectory, 'storage'));
  process.env.E2E_RUN_DIRECTORY = runDirectory;
  process.env.E2E_TEMPLATE_DATABASE = databaseName;

  return async () => {
    await dropDatabase(databaseName);
    await rm(runDirectory, { recursive: true });
  };
}
