import { seedDatabaseIfEmpty } from '../../dev/seed/index.js';
import { createMigratedDatabase } from './databases.js';
import { startTestServer } from './test-server.js';

/** Creates a database with the sample data, whose images go to `storageDirectory`. */
export async function createSeededDatabase(storageDirectory: string) {
  const databaseName = await createMigratedDatabase();
  const server = await startTestServer(databaseName, {
    variables: { STORAGE_DIRECTORY: storageDirectory },
  });
  await seedDatabaseIfEmpty(server.dependencies);
  await server.close();
  return databaseName;
}
