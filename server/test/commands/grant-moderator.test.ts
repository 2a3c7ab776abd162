import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect } from 'vitest';
import { getDatabaseUrl } from '../../dev/databases.js';
import { loadVariables } from '../../src/config.js';
import { test } from '../support/role-fixtures.js';

const COMMAND_PATH = fileURLToPath(
  new URL('../../src/commands/grant-moderator.ts', import.meta.url),
);

function runGrantModerator(databaseName: string, ...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', COMMAND_PATH, ...commandArguments],
    {
      env: { ...loadVariables(['.env.example']), DATABASE_URL: getDatabaseUrl(databaseName) },
    },
  );
}

describe('grant-moderator', () => {
  test('opens the moderation queues to the account', async ({ databaseName, user, member }) => {
    await runGrantModerator(databaseName, user.email.toUpperCase());

    await member.get('/moderation/counts').expect(200);
  });

  test('fails with the address when no account has it', async ({ databaseName }) => {
    await expect(runGrantModerator(databaseName, 'nobody@lugmark.test')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('nobody@lugmark.test'),
    });
  });

  test('fails with its usage when the address is missing', async ({ databaseName }) => {
    await expect(runGrantModerator(databaseName)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});
