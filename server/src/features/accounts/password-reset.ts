import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { sendResetCodeJob } from './jobs.js';
import { updatePasswordHash } from './queries.js';
import { consumeResetAttempt, deleteResetCode } from './reset-code-queries.js';
import type { ResetConfirmationBody, Session } from './schemas.js';
import { hashSecret, verifySecret } from './secret-hash.js';
import { startSession } from './service.js';
import { deleteUserSessions } from './sessions.js';

export async function requestPasswordReset(
  { pool, rateLimits }: Dependencies,
  email: string,
): Promise<void> {
  await rateLimits.passwordResets.consumePoint(email);
  await sendResetCodeJob.enqueueJob(pool, { email });
}

/** Sets the password, ends every session of the account and starts a new one. */
export async function confirmPasswordReset(
  { pool, rateLimits }: Dependencies,
  { email, code, password }: ResetConfirmationBody,
  clientAddress: string,
): Promise<Session> {
  await rateLimits.failedLoginsPerAddress.consumePoint(clientAddress);
  const resetCode = await consumeResetAttempt(pool, email);
  const isCodeCorrect = await verifySecret(resetCode?.codeHash, code);
  if (resetCode === null || !isCodeCorrect) throw new ApiError('invalid_reset_code');
  await rateLimits.failedLoginsPerAddress.refundPoint(clientAddress);

  const passwordHash = await hashSecret(password);
  return withTransaction(pool, async (transaction) => {
    if (!(await deleteResetCode(transaction, resetCode))) throw new ApiError('invalid_reset_code');
    await updatePasswordHash(transaction, resetCode.userId, passwordHash);
    await deleteUserSessions(transaction, resetCode.userId);
    return startSession(transaction, resetCode.userId);
  });
}
