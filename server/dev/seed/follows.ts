import { executeStatement, queryRows } from '../../src/db/query.js';
import { buildEmail } from './accounts.js';
import type { SeedBusinesses } from './businesses.js';
import { getRequiredValue, type SeedContext } from './context.js';
import { BUSINESSES } from './data/businesses/index.js';

/** Inserts `userCount` users with the test logins' password in one statement, and returns their ids. */
async function insertFollowers(
  { transaction, accounts }: SeedContext,
  userCount: number,
): Promise<string[]> {
  const emails = Array.from({ length: userCount }, (_value, index) =>
    buildEmail(`follower-${index}`),
  );
  const rows = await queryRows<{ id: string }>(
    transaction,
    `INSERT INTO users (email, password_hash, display_name)
     SELECT unnest($1::text[]), password_hash, 'Collector' FROM users WHERE id = $2
     RETURNING id`,
    [emails, getRequiredValue(accounts, 'member').id],
  );
  return rows.map((row) => row.id);
}

/** The update_follower_count trigger derives each follower_count from these rows. */
export async function seedFollows(context: SeedContext, businesses: SeedBusinesses): Promise<void> {
  const maxFollowerCount = Math.max(...BUSINESSES.map((entry) => entry.followerCount ?? 0));
  const generatedIds = await insertFollowers(context, maxFollowerCount);
  for (const { name, followerCount = 0, followers = [] } of BUSINESSES) {
    const accountIds = followers.map((key) => getRequiredValue(context.accounts, key).id);
    await executeStatement(
      context.transaction,
      'INSERT INTO follows (user_id, business_id) SELECT unnest($1::uuid[]), $2',
      [
        [...accountIds, ...generatedIds].slice(0, followerCount),
        getRequiredValue(businesses, name).id,
      ],
    );
  }
}
