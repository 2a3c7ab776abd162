import { executeStatement, queryRows, type Database } from '../../db/query.js';
import {
  buildPage,
  decodeCursor,
  getCreationSortKey,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import { buildAuthorJson, type Author } from '../posts/authors.js';

export async function listBlockedAccounts(
  database: Database,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Author>> {
  const after = decodeCursor(cursor, timeCursorSchema);
  const rows = await queryRows<{ account: Author; id: string; createdAt: string }>(
    database,
    `SELECT ${buildAuthorJson('blocks.blocked_id')} AS account, blocked_id AS id,
       created_at AS "createdAt"
     FROM blocks
     WHERE blocker_id = $1 AND ($2::timestamptz IS NULL OR (created_at, blocked_id) < ($2, $3))
     ORDER BY created_at DESC, blocked_id DESC LIMIT $4`,
    [blockerId, after?.time, after?.id, limit + 1],
  );
  const page = buildPage(rows, limit, getCreationSortKey);
  return { ...page, items: page.items.map((row) => row.account) };
}

/** Also ends the blocker's follow of the blocked account's business. */
export function insertBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return executeStatement(
    database,
    `WITH ended_follow AS (
       DELETE FROM follows
       WHERE user_id = $1 AND business_id = (SELECT id FROM businesses WHERE user_id = $2)
     )
     INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
    [blockerId, blockedId],
  );
}

export function deleteBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return executeStatement(
    database,
    'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2',
    [blockerId, blockedId],
  );
}
