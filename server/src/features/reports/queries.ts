import { queryOptionalRow, type Database } from '../../db/query.js';
import type { ReportBody } from './schemas.js';

/** The author of the reported post, or the reported account itself. */
export function findTargetAuthor(
  database: Database,
  { targetType, targetId }: ReportBody,
): Promise<{ id: string } | null> {
  if (targetType === 'account')
    return queryOptionalRow(database, 'SELECT id FROM users WHERE id = $1', [targetId]);
  return queryOptionalRow(
    database,
    'SELECT author_id AS id FROM posts WHERE type = $1 AND id = $2 AND NOT removed',
    [targetType, targetId],
  );
}

/** Returns null if the reporter has reported this target before, even if that report was dismissed. */
export function insertReport(
  database: Database,
  reporterId: string,
  authorId: string,
  { targetType, targetId, reason, note }: ReportBody,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    `INSERT INTO content_reports (reporter_id, author_id, target_type, target_id, reason, note)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING id`,
    [reporterId, authorId, targetType, targetId, reason, note],
  );
}
