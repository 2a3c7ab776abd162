import type { Dependencies } from '../../dependencies.js';
import { ApiError, createFieldError, requireResource } from '../../http/errors.js';
import { findTargetAuthor, insertReport } from './queries.js';
import type { ReportBody } from './schemas.js';

export async function createReport(
  { pool, rateLimits }: Dependencies,
  reporterId: string,
  body: ReportBody,
): Promise<{ id: string }> {
  await rateLimits.reports.consumePoint(reporterId);
  const author = requireResource(await findTargetAuthor(pool, body));
  if (author.id === reporterId) throw createFieldError('targetId', 'You can’t report yourself.');

  const report = await insertReport(pool, reporterId, author.id, body);
  if (report === null) throw new ApiError('already_reported');
  return report;
}
