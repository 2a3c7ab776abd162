import { z } from 'zod';
import { executeStatement, queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import {
  buildPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import { IMAGE_JSON } from '../images/queries.js';
import { buildAuthorJson } from '../posts/authors.js';
import type { TargetType } from '../reports/schemas.js';
import type { ReportReview } from './schemas.js';

export const SUSPENSION_DURATION = '30 days';
const POST_TABLES = { thread: 'threads', comment: 'comments', story: 'stories' };

const cursorSchema = timeCursorSchema.extend({ isHidden: z.boolean() });

export interface ReportedTarget {
  targetType: TargetType;
  authorId: string;
}

const SELECT_REPORT_REVIEWS = `
  SELECT target_type AS "targetType", target_id AS "targetId", is_hidden AS "isHidden",
    open_report_count AS "reportCount", first_reported_at AS "firstReportedAt",
    ${buildAuthorJson('target.author_id')} AS author,
    (SELECT count(*) > 0 FROM businesses
     WHERE user_id = target.author_id AND status IN ('verified', 'lapsed')) AS "hasVerifiedBusiness",
    to_json(ARRAY(
      SELECT json_build_object('id', id, 'type', type, 'threadTitle', thread_title, 'text', text,
        'image', (SELECT ${IMAGE_JSON} FROM images image WHERE image.story_id = post.id),
        'createdAt', format_timestamp(created_at))
      FROM (SELECT * FROM posts WHERE id = target.target_id
            UNION ALL
            SELECT * FROM posts WHERE author_id = target.target_id AND NOT removed) post
      ORDER BY created_at DESC LIMIT 5
    )) AS posts,
    to_json(ARRAY(
      SELECT json_build_object('id', id, 'reason', reason, 'note', note,
        'createdAt', format_timestamp(created_at))
      FROM content_reports WHERE target_id = target.target_id AND status = 'open'
      ORDER BY created_at DESC LIMIT 20
    )) AS reports
  FROM reported_targets target`;

export async function listReportReviews(
  database: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<ReportReview>> {
  const after = decodeCursor(cursor, cursorSchema);
  const rows = await queryRows<ReportReview>(
    database,
    `${SELECT_REPORT_REVIEWS}
     WHERE $1::boolean IS NULL OR (NOT is_hidden, first_reported_at, target_id) > (NOT $1, $2, $3)
     ORDER BY NOT is_hidden, first_reported_at, target_id LIMIT $4`,
    [after?.isHidden, after?.time, after?.id, limit + 1],
  );
  return buildPage(rows, limit, (row) => ({
    isHidden: row.isHidden,
    time: row.firstReportedAt,
    id: row.targetId,
  }));
}

export function findReportReview(
  database: Database,
  targetId: string,
): Promise<ReportReview | null> {
  return queryOptionalRow(database, `${SELECT_REPORT_REVIEWS} WHERE target_id = $1`, [targetId]);
}

/** Returns null if the target has no open report. Of two concurrent calls, one gets null. */
export function closeOpenReports(
  database: Database,
  targetId: string,
  status: 'actioned' | 'dismissed',
): Promise<ReportedTarget | null> {
  return queryOptionalRow(
    database,
    `UPDATE content_reports SET status = $2 WHERE target_id = $1 AND status = 'open'
     RETURNING target_type AS "targetType", author_id AS "authorId"`,
    [targetId, status],
  );
}

export function markPostRemoved(
  database: Database,
  postType: keyof typeof POST_TABLES,
  postId: string,
): Promise<void> {
  return executeStatement(
    database,
    `UPDATE ${POST_TABLES[postType]} SET removed = true WHERE id = $1`,
    [postId],
  );
}

export function markUserSuspended(
  database: Database,
  userId: string,
  reason: string,
): Promise<void> {
  return executeStatement(
    database,
    'UPDATE users SET suspended_until = now() + $2::interval, suspension_reason = $3 WHERE id = $1',
    [userId, SUSPENSION_DURATION, reason],
  );
}
