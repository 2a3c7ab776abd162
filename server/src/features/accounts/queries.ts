import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../db/query.js';
import type { User, UserUpdateBody } from './schemas.js';

const USER_COLUMNS = `id, email, display_name AS "displayName", role, push_opt_in AS "pushOptIn",
  created_at AS "createdAt",
  CASE WHEN suspended_until > now()
    THEN json_build_object('endsAt', format_timestamp(suspended_until), 'reason', suspension_reason)
  END AS suspension`;

export interface Credentials {
  userId: string;
  passwordHash: string;
}

const SELECT_CREDENTIALS = 'SELECT id AS "userId", password_hash AS "passwordHash" FROM users';

export function findUser(database: Database, userId: string): Promise<User | null> {
  return queryOptionalRow(database, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export function findCredentialsByEmail(
  database: Database,
  email: string,
): Promise<Credentials | null> {
  return queryOptionalRow(database, `${SELECT_CREDENTIALS} WHERE email = $1`, [email]);
}

export function findCredentialsById(
  database: Database,
  userId: string,
): Promise<Credentials | null> {
  return queryOptionalRow(database, `${SELECT_CREDENTIALS} WHERE id = $1`, [userId]);
}

/** Locks the user's row. Returns false if the password has changed since `credentials` was read. */
export async function lockCredentials(
  transaction: Transaction,
  { userId, passwordHash }: Credentials,
): Promise<boolean> {
  const rows = await queryRows(
    transaction,
    'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE',
    [userId, passwordHash],
  );
  return rows.length > 0;
}

/** Returns null if `email` already has an account. */
export function insertUser(
  database: Database,
  {
    email,
    passwordHash,
    displayName,
  }: { email: string; passwordHash: string; displayName: string },
): Promise<User | null> {
  return queryOptionalRow(
    database,
    `INSERT INTO users (email, password_hash, display_name) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING RETURNING ${USER_COLUMNS}`,
    [email, passwordHash, displayName],
  );
}

export function updateUser(
  database: Database,
  userId: string,
  { displayName, pushOptIn }: UserUpdateBody,
): Promise<User | null> {
  return queryOptionalRow(
    database,
    `UPDATE users SET display_name = coalesce($2, display_name), push_opt_in = coalesce($3, push_opt_in)
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, displayName, pushOptIn],
  );
}

export function updatePasswordHash(
  database: Database,
  userId: string,
  passwordHash: string,
): Promise<void> {
  return executeStatement(database, 'UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);
}

/** Returns false if no account has `email`. */
export async function grantModeratorRole(database: Database, email: string): Promise<boolean> {
  const rows = await queryRows(
    database,
    `UPDATE users SET role = 'moderator' WHERE email = $1 RETURNING id`,
    [email],
  );
  return rows.length > 0;
}

/**
 * Foreign keys cascade to all of the user's data. Triggers revoke the certificates, anonymize the
 * theft reports and queue the deletion of image files.
 */
export function deleteUser(database: Database, userId: string): Promise<{ email: string } | null> {
  return queryOptionalRow(database, 'DELETE FROM users WHERE id = $1 RETURNING email', [userId]);
}

/** A moderator keeps that role. */
export function grantBusinessRole(database: Database, userId: string): Promise<void> {
  return executeStatement(
    database,
    `UPDATE users SET role = 'business' WHERE id = $1 AND role = 'member'`,
    [userId],
  );
}
