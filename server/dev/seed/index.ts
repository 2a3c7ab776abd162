import { queryRows } from '../../src/db/query.js';
import type { Dependencies } from '../../src/dependencies.js';
import { seedAccounts } from './accounts.js';

export async function seedDatabaseIfEmpty(dependencies: Dependencies): Promise<void> {
  const existingRows = await queryRows(
    dependencies.pool,
    'SELECT FROM users UNION ALL SELECT FROM certificates LIMIT 1',
  );
  if (existingRows.length > 0) return;

  await seedAccounts(dependencies);
}
