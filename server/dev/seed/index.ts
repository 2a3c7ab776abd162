import { queryRows } from '../../src/db/query.js';
import { withTransaction } from '../../src/db/transaction.js';
import type { Dependencies } from '../../src/dependencies.js';
import { seedAccounts, seedBlocks } from './accounts.js';
import { seedBusinesses } from './businesses.js';
import { seedFollows } from './follows.js';
import { seedForum } from './forum.js';
import { seedStories } from './stories.js';
import { seedWatches } from './watches.js';

export async function seedDatabaseIfEmpty({ pool, imageStorage }: Dependencies): Promise<void> {
  const existingRows = await queryRows(
    pool,
    'SELECT FROM users UNION ALL SELECT FROM certificates LIMIT 1',
  );
  if (existingRows.length > 0) return;

  // One transaction: an interrupted run leaves the database empty, so the next start seeds it.
  await withTransaction(pool, async (transaction) => {
    const context = { transaction, imageStorage, accounts: await seedAccounts(transaction) };
    await seedBlocks(context);
    await seedWatches(context);
    const businesses = await seedBusinesses(context);
    await seedFollows(context, businesses);
    await seedStories(context, businesses);
    await seedForum(context);
  });
}
