import { loadVariables, parseConfig } from '../config.js';
import { openPool } from '../db/pool.js';
import { grantModeratorRole } from '../features/accounts/queries.js';
import { emailSchema } from '../features/accounts/schemas.js';
import { createLogger } from '../logger.js';
import { StartupError } from '../utils/startup-error.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const { data: email } = emailSchema.safeParse(process.argv[2]);
  if (email === undefined) throw new StartupError('Usage: npm run grant-moderator -- EMAIL');

  const config = parseConfig(loadVariables());
  const pool = await openPool(config, createLogger(config));
  const isGranted = await grantModeratorRole(pool, email);
  await pool.end();
  if (!isGranted) throw new StartupError(`No account has the e-mail address ${email}.`);
  console.log(`${email} has the role moderator.`);
});
