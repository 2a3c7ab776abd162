import { z } from 'zod';
import type { Transaction } from '../../db/query.js';
import { defineJob } from '../../jobs/job.js';
import { insertPendingAlert } from './queries.js';
import { sendPendingAlerts } from './service.js';

/** The schedule sends the digest after midnight UTC, and the alerts that a crashed process left. */
export const sendAlertsJob = defineJob(
  { name: 'send_alerts', payloadSchema: z.object({}), schedule: '* * * * *' },
  (_payload, dependencies) => sendPendingAlerts(dependencies),
);

export async function enqueueTheftAlert(
  transaction: Transaction,
  theftReportId: string,
): Promise<void> {
  await insertPendingAlert(transaction, theftReportId);
  await sendAlertsJob.enqueueJob(transaction, {});
}
