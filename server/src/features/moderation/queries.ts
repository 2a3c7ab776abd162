import { queryRow, type Database } from '../../db/query.js';
import type { QueueCounts } from './schemas.js';

export function getQueueCounts(database: Database): Promise<QueueCounts> {
  return queryRow<QueueCounts>(
    database,
    `SELECT (SELECT count(*) FROM watches WHERE status = 'pending_review') AS watches,
       (SELECT count(*) FROM businesses WHERE status = 'under_review') AS businesses,
       (SELECT count(*) FROM reported_targets) AS reports`,
  );
}
