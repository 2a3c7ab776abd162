import { executeStatement, queryOptionalRow, queryRows, type Database } from '../../db/query.js';

export const RESET_CODE_LIFETIME = '15 minutes';
const MAX_ATTEMPT_COUNT = 5;

interface ResetCode {
  userId: string;
  codeHash: string;
}

export function replaceResetCode(
  database: Database,
  { userId, codeHash }: ResetCode,
): Promise<void> {
  return executeStatement(
    database,
    `INSERT INTO password_reset_codes (user_id, code_hash, expires_at)
     VALUES ($1, $2, now() + $3::interval)
     ON CONFLICT (user_id) DO UPDATE
       SET code_hash = $2, attempt_count = 0, expires_at = excluded.expires_at`,
    [userId, codeHash, RESET_CODE_LIFETIME],
  );
}

/** Counts one attempt. Returns null if the code is missing, expired or out of attempts. */
export function consumeResetAttempt(database: Database, email: string): Promise<ResetCode | null> {
  return queryOptionalRow(
    database,
    `UPDATE password_reset_codes SET attempt_count = attempt_count + 1
     WHERE user_id = (SELECT id FROM users WHERE email = $1)
       AND expires_at > now() AND attempt_count < $2
     RETURNING user_id AS "userId", code_hash AS "codeHash"`,
    [email, MAX_ATTEMPT_COUNT],
  );
}

/** Returns false if a concurrent request has used or replaced the code. */
export async function deleteResetCode(
  database: Database,
  { userId, codeHash }: ResetCode,
): Promise<boolean> {
  const rows = await queryRows(
    database,
    'DELETE FROM password_reset_codes WHERE user_id = $1 AND code_hash = $2 RETURNING user_id',
    [userId, codeHash],
  );
  return rows.length > 0;
}
