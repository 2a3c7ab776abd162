import type { Request } from 'express';
import type { Database } from '../db/query.js';
import { findSessionUser, type SessionUser } from '../features/accounts/sessions.js';
import { ApiError } from './errors.js';

/** The `user` that a handler receives at each access level. */
export interface UserByAccess {
  /** The token is ignored, so an expired session never prevents a check. */
  public: null;
  /** Open to visitors. A signed-in user gets a personalized response. */
  optional: SessionUser | null;
  member: SessionUser;
  moderator: SessionUser;
}
export type Access = keyof UserByAccess;

export async function authenticateRequest(
  database: Database,
  request: Request,
  access: Access,
): Promise<SessionUser | null> {
  if (access === 'public') return null;

  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (token === undefined && access === 'optional') return null;

  const user = token === undefined ? null : await findSessionUser(database, token);
  if (user === null) throw new ApiError('unauthenticated');
  if (access === 'moderator' && user.role !== 'moderator') throw new ApiError('forbidden');
  return user;
}

/** Guards the actions that a thief who holds the owner's unlocked phone could use. */
export function assertRecentAuthentication(user: SessionUser): void {
  if (!user.isRecentlyAuthenticated) throw new ApiError('reauthentication_required');
}
