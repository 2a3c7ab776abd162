import { parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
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

const jobs: Job[] = [
  sendMailJob,
  deleteImageFilesJob,
  deleteExpiredRowsJob,
  sendResetCodeJob,
  sendAlertsJob,
  lapseListingsJob,
];

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.runJob(payload, dependencies)]),
    ),
  };
}

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
