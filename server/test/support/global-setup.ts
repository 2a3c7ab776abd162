import type { TestProject } from 'vitest/node';
import { dropDatabase } from '../../dev/databases.js';
import { createMigratedDatabase } from './databases.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database. Each test file works on its own copy. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = await createMigratedDatabase();
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}
