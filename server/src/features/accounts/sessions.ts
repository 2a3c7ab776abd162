import { hash, randomBytes } from 'node:crypto';
import { executeStatement, queryOptionalRow, type Database } from '../../db/query.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME = '180 days';
const RECENT_AUTHENTICATION_WINDOW = '5 minutes';

export interface SessionUser {
  id: string;
  sessionId: string;
  role: 'member' | 'business' | 'moderator';
  isRecentlyAuthenticated: boolean;
  /** Null unless a suspension from posting is in force. */
  suspensionReason: string | null;
}

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns the session's bearer token. Only its hash is stored. */
export async function createSession(database: Database, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await executeStatement(
    database,
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, now() + $3::interval)',
    [hashToken(token), userId, SESSION_LIFETIME],
  );
  return token;
}

export function findSessionUser(database: Database, token: string): Promise<SessionUser | null> {
  return queryOptionalRow<SessionUser>(
    database,
    {
      name: 'find_session_user',
      text: `SELECT users.id, session.id AS "sessionId", users.role,
               session.authenticated_at > now() - $2::interval AS "isRecentlyAuthenticated",
               CASE WHEN users.suspended_until > now() THEN users.suspension_reason END
                 AS "suspensionReason"
             FROM sessions session
             JOIN users ON users.id = session.user_id
             WHERE session.token_hash = $1 AND session.expires_at > now()`,
    },
    [hashToken(token), RECENT_AUTHENTICATION_WINDOW],
  );
}

export function markSessionAuthenticated(database: Database, sessionId: string): Promise<void> {
  return executeStatement(database, 'UPDATE sessions SET authenticated_at = now() WHERE id = $1', [
    sessionId,
  ]);
}

export function deleteSession(database: Database, sessionId: string): Promise<void> {
  return executeStatement(database, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export function deleteUserSessions(
  database: Database,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  return executeStatement(
    database,
    'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2',
    [userId, exceptSessionId],
  );
}
