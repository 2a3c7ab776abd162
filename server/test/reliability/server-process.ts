import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Variables } from '../../src/config.js';
import { waitUntil } from './wait-until.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export interface ServerProcessOptions {
  variables?: Variables;
  /** The limit of the data segment. Unlike a V8 heap limit, it covers native allocations. */
  maxMemoryMegabytes?: number;
}

export type ServerProcess = ReturnType<typeof spawnServerProcess>;

/** Runs the production entry in a child process. */
export function spawnServerProcess({ variables, maxMemoryMegabytes }: ServerProcessOptions) {
  const limitCommand = maxMemoryMegabytes ? `ulimit -d ${maxMemoryMegabytes * 1024};` : '';
  const child = spawn(
    'sh',
    ['-c', `${limitCommand} exec "$0" --import tsx src/main.ts`, process.execPath],
    { cwd: SERVER_DIRECTORY, env: { PATH: process.env.PATH, ...variables } },
  );
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const closeEvent = once(child, 'close');

  function listLogEntries(message: string) {
    const completeLines = output.stdout.split('\n').slice(0, -1);
    return completeLines.map((line) => JSON.parse(line)).filter((entry) => entry.msg === message);
  }

  return {
    listLogEntries,
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    async waitForListening() {
      const { port } = await waitUntil(() => {
        if (child.exitCode !== null) {
          throw new Error(`server exited with code ${child.exitCode}: ${output.stderr}`);
        }
        return listLogEntries('server listening')[0];
      });
      return { url: `http://127.0.0.1:${port}` };
    },
    async waitForExit() {
      const [exitCode] = await closeEvent;
      return { exitCode, stderr: output.stderr };
    },
  };
}
