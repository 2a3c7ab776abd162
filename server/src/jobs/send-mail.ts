import { z } from 'zod';
import { queryOptionalRow, type Database } from '../db/query.js';
import type { MailContent } from '../services/mailer.js';
import { defineJob } from './job.js';

export const sendMailJob = defineJob(
  {
    name: 'send_mail',
    payloadSchema: z.object({ recipient: z.string(), subject: z.string(), text: z.string() }),
  },
  ({ recipient, subject, text }, { mailer }) => mailer.sendMail(recipient, { subject, text }),
);

/** Reads the address now, so that the mail is still delivered after the account is deleted. */
export async function enqueueUserMail(
  database: Database,
  userId: string,
  content: MailContent,
): Promise<void> {
  const user = await queryOptionalRow<{ email: string }>(
    database,
    'SELECT email FROM users WHERE id = $1',
    [userId],
  );
  if (user) await sendMailJob.enqueueJob(database, { recipient: user.email, ...content });
}
