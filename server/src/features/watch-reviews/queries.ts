import { queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import {
  buildPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import { buildImageListJson } from '../images/queries.js';
import type { Registration } from './schemas.js';

export interface RegistrationRow extends Omit<Registration, 'serialMasked' | 'isOwn'> {
  ownerId: string;
  serial: string;
}

export interface WatchReviewRow {
  registration: RegistrationRow;
  activeRegistration: RegistrationRow | null;
  openTheftReportId: string | null;
  hasSimilarStolenSerial: boolean;
}

function buildRegistrationJson(alias: string): string {
  return `json_build_object('id', ${alias}.id, 'ownerId', ${alias}.owner_id, 'brand', ${alias}.brand,
    'model', ${alias}.model, 'serial', ${alias}.serial, 'referenceNo', ${alias}.reference_no,
    'year', ${alias}.year, 'status', ${alias}.status, 'isDisputed', ${alias}.is_disputed,
    'submittedAt', format_timestamp(${alias}.review_requested_at),
    'proofs', ${buildImageListJson(`image.watch_id = ${alias}.id`)})`;
}

const SELECT_WATCH_REVIEWS = `
  SELECT ${buildRegistrationJson('watch')} AS registration,
    (SELECT ${buildRegistrationJson('active')} FROM active_watches active
     WHERE brand_key = watch.brand_key AND serial = watch.serial AND id <> watch.id
    ) AS "activeRegistration",
    (SELECT id FROM theft_reports
     WHERE brand_key = watch.brand_key AND serial = watch.serial AND closed_at IS NULL
    ) AS "openTheftReportId",
    (SELECT count(*) > 0 FROM theft_reports
     WHERE brand_key = watch.brand_key AND serial <> watch.serial AND closed_at IS NULL
       AND fold_serial(serial) = fold_serial(watch.serial)
    ) AS "hasSimilarStolenSerial"
  FROM watches watch
  WHERE status = 'pending_review'`;

export function findWatchReview(
  database: Database,
  watchId: string,
): Promise<WatchReviewRow | null> {
  return queryOptionalRow(database, `${SELECT_WATCH_REVIEWS} AND id = $1`, [watchId]);
}

export async function listWatchReviews(
  database: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<WatchReviewRow>> {
  const after = decodeCursor(cursor, timeCursorSchema);
  const rows = await queryRows<WatchReviewRow>(
    database,
    `${SELECT_WATCH_REVIEWS} AND ($1::timestamptz IS NULL OR (review_requested_at, id) > ($1, $2))
     ORDER BY review_requested_at, id LIMIT $3`,
    [after?.time, after?.id, limit + 1],
  );
  return buildPage(rows, limit, ({ registration }) => ({
    time: registration.submittedAt,
    id: registration.id,
  }));
}
