import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { defineJob } from '../../jobs/job.js';
import { buildResetCodeMail } from './mail.js';
import { findCredentialsByEmail } from './queries.js';
import { replaceResetCode, RESET_CODE_LIFETIME } from './reset-code-queries.js';
import { hashSecret } from './secret-hash.js';

const CODE_DIGIT_COUNT = 8;

/**
 * The job looks up the account, so that the request takes equally long for any address. It also
 * generates the code, so that the queue never stores one.
 */
export const sendResetCodeJob = defineJob(
  { name: 'send_reset_code', payloadSchema: z.object({ email: z.string() }) },
  async ({ email }, { pool, mailer }) => {
    const credentials = await findCredentialsByEmail(pool, email);
    if (credentials === null) return;

    const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
    await replaceResetCode(pool, { userId: credentials.userId, codeHash: await hashSecret(code) });
    await mailer.sendMail(email, buildResetCodeMail(code, RESET_CODE_LIFETIME));
  },
);
