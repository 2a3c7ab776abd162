import type { Database } from '../../db/query.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { assertRecentAuthentication } from '../../http/authentication.js';
import { ApiError, requireResource } from '../../http/errors.js';
import { enqueueUserMail, sendMailJob } from '../../jobs/send-mail.js';
import { ACCOUNT_DELETED_MAIL, PASSWORD_CHANGED_MAIL } from './mail.js';
import {
  deleteUser,
  findCredentialsByEmail,
  findCredentialsById,
  findUser,
  insertUser,
  lockCredentials,
  updatePasswordHash,
  type Credentials,
} from './queries.js';
import type { LoginBody, PasswordChangeBody, Session, SignupBody } from './schemas.js';
import { hashSecret, verifySecret } from './secret-hash.js';
import {
  createSession,
  deleteUserSessions,
  markSessionAuthenticated,
  type SessionUser,
} from './sessions.js';

export async function startSession(database: Database, userId: string): Promise<Session> {
  const token = await createSession(database, userId);
  return { token, user: requireResource(await findUser(database, userId)) };
}

export async function createAccount(
  { pool, rateLimits }: Dependencies,
  { email, password, displayName }: SignupBody,
  clientAddress: string,
): Promise<Session> {
  await rateLimits.signups.consumePoint(clientAddress);
  const passwordHash = await hashSecret(password);
  return withTransaction(pool, async (transaction) => {
    const user = await insertUser(transaction, { email, passwordHash, displayName });
    if (user === null) throw new ApiError('email_in_use');
    return { token: await createSession(transaction, user.id), user };
  });
}

export async function authenticateUser(
  { pool, rateLimits }: Dependencies,
  { email, password }: LoginBody,
  clientAddress: string,
): Promise<Session> {
  // The key includes the address, so that nobody can lock an owner out from another network.
  const emailKey = `${email} ${clientAddress}`;
  await rateLimits.failedLoginsPerAddress.consumePoint(clientAddress);
  await rateLimits.failedLoginsPerEmail.consumePoint(emailKey);

  const credentials = await findCredentialsByEmail(pool, email);
  const isPasswordCorrect = await verifySecret(credentials?.passwordHash, password);
  if (credentials === null || !isPasswordCorrect) throw new ApiError('invalid_credentials');

  await rateLimits.failedLoginsPerAddress.refundPoint(clientAddress);
  await rateLimits.failedLoginsPerEmail.refundPoint(emailKey);
  return withTransaction(pool, async (transaction) => {
    // A reset that committed during `verifySecret` must not leave a session of the old password.
    if (!(await lockCredentials(transaction, credentials)))
      throw new ApiError('invalid_credentials');
    return startSession(transaction, credentials.userId);
  });
}

async function verifyPassword(
  { pool, rateLimits }: Dependencies,
  user: SessionUser,
  password: string,
): Promise<Credentials> {
  await rateLimits.wrongPasswords.consumePoint(user.id);
  const credentials = await findCredentialsById(pool, user.id);
  const isPasswordCorrect = await verifySecret(credentials?.passwordHash, password);
  if (credentials === null || !isPasswordCorrect) throw new ApiError('wrong_password');

  await rateLimits.wrongPasswords.refundPoint(user.id);
  return credentials;
}

export async function reauthenticateUser(
  dependencies: Dependencies,
  user: SessionUser,
  password: string,
): Promise<void> {
  await verifyPassword(dependencies, user, password);
  await markSessionAuthenticated(dependencies.pool, user.sessionId);
}

export async function changePassword(
  dependencies: Dependencies,
  user: SessionUser,
  { currentPassword, newPassword }: PasswordChangeBody,
): Promise<void> {
  const credentials = await verifyPassword(dependencies, user, currentPassword);
  const passwordHash = await hashSecret(newPassword);
  await withTransaction(dependencies.pool, async (transaction) => {
    if (!(await lockCredentials(transaction, credentials))) throw new ApiError('wrong_password');
    await updatePasswordHash(transaction, user.id, passwordHash);
    await markSessionAuthenticated(transaction, user.sessionId);
    await deleteUserSessions(transaction, user.id, user.sessionId);
    await enqueueUserMail(transaction, user.id, PASSWORD_CHANGED_MAIL);
  });
}

export async function deleteAccount({ pool }: Dependencies, user: SessionUser): Promise<void> {
  assertRecentAuthentication(user);
  await withTransaction(pool, async (transaction) => {
    const { email } = requireResource(await deleteUser(transaction, user.id));
    await sendMailJob.enqueueJob(transaction, { recipient: email, ...ACCOUNT_DELETED_MAIL });
  });
}
