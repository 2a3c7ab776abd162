import { executeStatement, type Transaction } from '../../src/db/query.js';
import { createUser } from '../factories/users.js';
import { getRequiredValue, type SeedAccounts, type SeedContext } from './context.js';
import { BLOCKS, FORUM_HANDLES, TEST_LOGINS } from './data/accounts.js';

export function buildEmail(localPart: string): string {
  return `${localPart}@lugmark.test`;
}

export async function seedAccounts(transaction: Transaction): Promise<SeedAccounts> {
  const forumMembers = FORUM_HANDLES.map((handle) => ({ key: handle, displayName: handle }));
  const accounts: SeedAccounts = new Map();
  for (const { key, ...options } of [...TEST_LOGINS, ...forumMembers]) {
    accounts.set(key, await createUser(transaction, { ...options, email: buildEmail(key) }));
  }
  return accounts;
}

export async function seedBlocks({ transaction, accounts }: SeedContext): Promise<void> {
  for (const { blocker, blocked } of BLOCKS) {
    await executeStatement(
      transaction,
      'INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2)',
      [getRequiredValue(accounts, blocker).id, getRequiredValue(accounts, blocked).id],
    );
  }
}
