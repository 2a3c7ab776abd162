import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query.js';
import {
  buildPage,
  decodeCursor,
  getCreationSortKey,
  timeCursorSchema,
  type Page,
} from '../../http/pagination.js';
import { buildAuthorJson } from '../posts/authors.js';
import { buildVisibilityCondition } from '../posts/visibility.js';
import type { Thread, ThreadBody, ThreadQuery } from './schemas.js';

// In every statement that uses these fragments, $1 is the viewer's id.
const THREAD_COLUMNS = `id, ${buildAuthorJson('thread.author_id')} AS author, category, title, body,
  (SELECT count(*) FROM comments comment
   WHERE thread_id = thread.id AND ${buildVisibilityCondition('comment', '$1', 'hash')}) AS "commentCount",
  created_at AS "createdAt"`;
const FROM_VISIBLE_THREADS = `FROM threads thread WHERE ${buildVisibilityCondition('thread', '$1')}`;

export async function listThreads(
  database: Database,
  viewerId: string | null,
  { category, cursor, limit }: ThreadQuery,
): Promise<Page<Thread>> {
  const after = decodeCursor(cursor, timeCursorSchema);
  const rows = await queryRows<Thread>(
    database,
    `SELECT ${THREAD_COLUMNS} ${FROM_VISIBLE_THREADS}
       AND ($2::text IS NULL OR category = $2)
       AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
     ORDER BY created_at DESC, id DESC LIMIT $5`,
    [viewerId, category, after?.time, after?.id, limit + 1],
  );
  return buildPage(rows, limit, getCreationSortKey);
}

export function findThread(
  database: Database,
  viewerId: string | null,
  threadId: string,
): Promise<Thread | null> {
  return queryOptionalRow(
    database,
    `SELECT ${THREAD_COLUMNS} ${FROM_VISIBLE_THREADS} AND id = $2`,
    [viewerId, threadId],
  );
}

export async function isThreadVisible(
  database: Database,
  viewerId: string | null,
  threadId: string,
): Promise<boolean> {
  const rows = await queryRows(database, `SELECT ${FROM_VISIBLE_THREADS} AND id = $2`, [
    viewerId,
    threadId,
  ]);
  return rows.length > 0;
}

export function insertThread(
  database: Database,
  authorId: string,
  { category, title, body, idempotencyKey }: ThreadBody,
): Promise<Thread> {
  return queryRow(
    database,
    `INSERT INTO threads AS thread (author_id, idempotency_key, category, title, body)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (author_id, idempotency_key) DO UPDATE SET idempotency_key = $2
     RETURNING ${THREAD_COLUMNS}`,
    [authorId, idempotencyKey, category, title, body],
  );
}

/** Returns null unless `authorId` wrote the thread. */
export function deleteThread(
  database: Database,
  authorId: string,
  threadId: string,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    'DELETE FROM threads WHERE author_id = $1 AND id = $2 RETURNING id',
    [authorId, threadId],
  );
}
