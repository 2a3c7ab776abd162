import { EventEmitter } from 'node:events';
import { setTimeout as waitMilliseconds } from 'node:timers/promises';
import { parseCronItems, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import { executeStatement } from '../db/query.js';
import type { Dependencies } from '../dependencies.js';
import { sendResetCodeJob } from '../features/accounts/jobs.js';
import { sendAlertsJob } from '../features/alerts/jobs.js';
import { lapseListingsJob } from '../features/businesses/jobs.js';
import { deleteImageFilesJob } from '../features/images/jobs.js';
import { deleteExpiredRowsJob } from './delete-expired-rows.js';
import type { Job } from './job.js';
import { createJobLogger } from './logger.js';
import { sendMailJob } from './send-mail.js';

const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1_000;

const jobs: Job[] = [
  sendMailJob,
  deleteImageFilesJob,
  deleteExpiredRowsJob,
  sendResetCodeJob,
  sendAlertsJob,
  lapseListingsJob,
];

const cronItems = parseCronItems(
  jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
);

export interface JobRunner {
  /** Resolves when the running jobs have finished. */
  stop(): Promise<void>;
}

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    // Without batching, a database error while a job's outcome is saved is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.runJob(payload, dependencies)]),
    ),
  };
}

/** Runs jobs until `signal` aborts. Rejects when the workers cannot read or update the queue. */
async function runWorkers(
  dependencies: Dependencies,
  signal: AbortSignal,
  onStart: (workerPoolId: string) => void,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => onStart(workerPool.id));
  const runner = await run({
    ...createRunnerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: cronItems,
    events,
  });
  try {
    if (signal.aborted) return;
    await new Promise((resolve, reject) => {
      signal.onabort = resolve;
      // Workers whose first query failed repeat that error forever, so they need a restart too.
      events.on('worker:getJob:error', ({ error }) =>
        reject(new Error('graphile-worker cannot fetch a job', { cause: error })),
      );
      events.on('stop', () => reject(new Error('graphile-worker stopped')));
    });
  } finally {
    // `stop` rejects if the runner has already stopped itself.
    await Promise.allSettled([runner.stop(), runner.promise]);
  }
}

/** graphile-worker stops permanently after some database errors, so this restarts it. */
async function superviseWorkers(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  const { pool, logger } = dependencies;
  let workerPoolId: string | null = null;
  while (!signal.aborted) {
    try {
      // The jobs of the failed workers would otherwise stay locked for 4 hours.
      await executeStatement(pool, 'SELECT graphile_worker.force_unlock_workers(ARRAY[$1])', [
        workerPoolId,
      ]);
      // Sends the alerts whose job was interrupted when its process terminated.
      await sendAlertsJob.enqueueJob(pool, {});
      await runWorkers(dependencies, signal, (id) => (workerPoolId = id));
    } catch (error) {
      logger.error({ err: error }, 'job runner failed');
      await waitMilliseconds(RESTART_DELAY_MS);
    }
  }
}

export function startJobRunner(dependencies: Dependencies): JobRunner {
  const controller = new AbortController();
  const supervision = superviseWorkers(dependencies, controller.signal);
  return {
    stop() {
      controller.abort();
      return supervision;
    },
  };
}
