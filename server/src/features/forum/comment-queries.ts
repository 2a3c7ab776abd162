import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query.js';
import {
  buildPage,
  decodeCursor,
  getCreationSortKey,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import { buildAuthorJson } from '../posts/authors.js';
import { buildVisibilityCondition } from '../posts/visibility.js';
import type { Comment, CommentBody } from './schemas.js';

const COMMENT_COLUMNS = `id, thread_id AS "threadId", body, created_at AS "createdAt",
  ${buildAuthorJson('comment.author_id')} AS author`;

export async function listComments(
  database: Database,
  viewerId: string | null,
  threadId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Comment>> {
  const after = decodeCursor(cursor, timeCursorSchema);
  const rows = await queryRows<Comment>(
    database,
    `SELECT ${COMMENT_COLUMNS} FROM comments comment
     WHERE thread_id = $2 AND ${buildVisibilityCondition('comment', '$1', 'hash')}
       AND ($3::timestamptz IS NULL OR (created_at, id) > ($3, $4))
     ORDER BY created_at, id LIMIT $5`,
    [viewerId, threadId, after?.time, after?.id, limit + 1],
  );
  return buildPage(rows, limit, getCreationSortKey);
}

export function insertComment(
  database: Database,
  authorId: string,
  threadId: string,
  { body, idempotencyKey }: CommentBody,
): Promise<Comment> {
  return queryRow(
    database,
    `INSERT INTO comments AS comment (author_id, idempotency_key, thread_id, body)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (author_id, idempotency_key) DO UPDATE SET idempotency_key = $2
     RETURNING ${COMMENT_COLUMNS}`,
    [authorId, idempotencyKey, threadId, body],
  );
}

/** Returns null unless `authorId` wrote the comment. */
export function deleteComment(
  database: Database,
  authorId: string,
  commentId: string,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    'DELETE FROM comments WHERE author_id = $1 AND id = $2 RETURNING id',
    [authorId, commentId],
  );
}
