import { StartupError } from '../utils/startup-error.js';

/** Runs the body of an entry point, and exits with status 1 if it throws. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
