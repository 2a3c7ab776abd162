import { randomUUID } from 'node:crypto';
import argon2 from 'argon2';
import { addDays } from 'date-fns/addDays';
import type { Database } from '../../src/db/query.js';
import { createSession, type SessionUser } from '../../src/features/accounts/sessions.js';
import { insertRow } from './insert-row.js';

const PASSWORD = 'lugmark-dev';
// A low cost keeps tests fast. The hash encodes its own parameters.
const passwordHash = argon2.hash(PASSWORD, { memoryCost: 1024, timeCost: 2, parallelism: 1 });

export interface FactoryUser {
  id: string;
  email: string;
  password: string;
  displayName: string;
  /** A session that counts as recently authenticated. */
  token: string;
}

interface UserOptions {
  email?: string;
  displayName?: string;
  role?: SessionUser['role'];
  pushOptIn?: boolean;
  /** Suspends the user from posting for 30 days. */
  suspensionReason?: string;
}

export async function createUser(
  database: Database,
  options: UserOptions = {},
): Promise<FactoryUser> {
  const { email = `user-${randomUUID().slice(0, 8)}@lugmark.test`, displayName = 'Alex Morgan' } =
    options;
  const id = await insertRow(database, 'users', {
    email,
    password_hash: await passwordHash,
    display_name: displayName,
    role: options.role,
    push_opt_in: options.pushOptIn,
    suspension_reason: options.suspensionReason,
    suspended_until: options.suspensionReason && addDays(new Date(), 30),
  });
  return { id, email, password: PASSWORD, displayName, token: await createSession(database, id) };
}

export function createModerator(database: Database): Promise<FactoryUser> {
  return createUser(database, { role: 'moderator', displayName: 'Sam Okafor' });
}
