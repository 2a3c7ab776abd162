import { loadVariables, parseConfig } from '../config.js';
import { migrateDatabase } from '../db/migrations.js';
import { createLogger } from '../logger.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const config = parseConfig(loadVariables());
  await migrateDatabase(config, createLogger(config));
});
