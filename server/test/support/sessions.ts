import type { Database } from '../../src/db/query.js';

/** Moves the last password entry of `user` outside the reauthentication window. */
export async function expireRecentAuthentication(database: Database, user: { id: string }) {
  await database.query(
    `UPDATE sessions SET authenticated_at = now() - interval '6 minutes' WHERE user_id = $1`,
    [user.id],
  );
}
