import { isUniqueViolation } from '../../db/errors.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../db/query.js';
import { ApiError } from '../../http/errors.js';
import {
  buildPage,
  decodeCursor,
  getCreationSortKey,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import { buildImageListJson } from '../images/queries.js';
import { buildFailedPaymentCondition } from '../payments/queries.js';
import type { Watch } from './schemas.js';

export interface WatchRow extends Omit<Watch, 'serialMasked' | 'certificate'> {
  ownerId: string;
  brandKey: string;
  certificate: { code: string; issuedAt: string } | null;
}

export type WatchFields = Pick<
  WatchRow,
  'brandKey' | 'brand' | 'model' | 'serial' | 'referenceNo' | 'year'
>;

const SELECT_WATCHES = `
  SELECT id, owner_id AS "ownerId", brand_key AS "brandKey", brand, model, serial,
    reference_no AS "referenceNo", year, status, is_disputed AS "isDisputed",
    reject_reason AS "rejectReason", created_at AS "createdAt",
    ${buildFailedPaymentCondition('watch.id')} AS "hasFailedPayment",
    ${buildImageListJson('image.watch_id = watch.id')} AS proofs,
    (SELECT json_build_object('code', code, 'issuedAt', format_timestamp(issued_at))
     FROM certificates WHERE watch_id = watch.id AND NOT revoked) AS certificate,
    (SELECT json_build_object('id', id, 'stolenOn', stolen_on, 'region', region,
       'policeRef', police_ref, 'reportedAt', format_timestamp(reported_at))
     FROM theft_reports WHERE watch_id = watch.id AND closed_at IS NULL) AS "theftReport"
  FROM watches watch`;

function rethrowDuplicateWatch(error: unknown): never {
  throw isUniqueViolation(error, 'watches_owner_serial_index')
    ? new ApiError('duplicate_watch')
    : error;
}

export function findWatch(database: Database, watchId: string): Promise<WatchRow | null> {
  return queryOptionalRow(
    database,
    { name: 'find_watch', text: `${SELECT_WATCHES} WHERE id = $1` },
    [watchId],
  );
}

/** Reads in a second statement, whose snapshot includes the writes of the previous lock holder. */
export async function lockWatch(
  transaction: Transaction,
  watchId: string,
): Promise<WatchRow | null> {
  await executeStatement(transaction, 'SELECT FROM watches WHERE id = $1 FOR UPDATE', [watchId]);
  return findWatch(transaction, watchId);
}

export async function listOwnerWatches(
  database: Database,
  ownerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<WatchRow>> {
  const after = decodeCursor(cursor, timeCursorSchema);
  const rows = await queryRows<WatchRow>(
    database,
    `${SELECT_WATCHES}
     WHERE owner_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
     ORDER BY created_at DESC, id DESC LIMIT $4`,
    [ownerId, after?.time, after?.id, limit + 1],
  );
  return buildPage(rows, limit, getCreationSortKey);
}

export async function insertWatch(
  database: Database,
  ownerId: string,
  { brandKey, brand, model, serial, referenceNo, year }: WatchFields,
): Promise<string> {
  const row = await queryRow<{ id: string }>(
    database,
    `INSERT INTO watches (owner_id, brand_key, brand, model, serial, reference_no, year)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [ownerId, brandKey, brand, model, serial, referenceNo, year],
  ).catch(rethrowDuplicateWatch);
  return row.id;
}

/** Writes the mutable columns of a locked watch. Entering review puts it at the end of the queue. */
export function updateWatch(transaction: Transaction, watch: WatchRow): Promise<void> {
  const {
    id,
    brandKey,
    brand,
    model,
    serial,
    referenceNo,
    year,
    status,
    isDisputed,
    rejectReason,
  } = watch;
  return executeStatement(
    transaction,
    `UPDATE watches SET brand_key = $2, brand = $3, model = $4, serial = $5, reference_no = $6,
       year = $7, status = $8, is_disputed = $9, reject_reason = $10,
       review_requested_at = CASE WHEN $8 = 'pending_review' AND status <> $8
         THEN now() ELSE review_requested_at END
     WHERE id = $1`,
    [id, brandKey, brand, model, serial, referenceNo, year, status, isDisputed, rejectReason],
  ).catch(rethrowDuplicateWatch);
}

export function deleteWatch(database: Database, watchId: string): Promise<void> {
  return executeStatement(database, 'DELETE FROM watches WHERE id = $1', [watchId]);
}

/**
 * True if another undisputed registration or an open theft report holds the brand and serial of
 * `watch`. The advisory lock keeps the answer valid until the transaction ends.
 */
export async function isSerialClaimed(
  transaction: Transaction,
  { id, brandKey, serial }: WatchRow,
): Promise<boolean> {
  await executeStatement(transaction, 'SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [
    brandKey,
    serial,
  ]);
  const claims = await queryRows(
    transaction,
    `SELECT FROM active_watches WHERE brand_key = $1 AND serial = $2 AND id <> $3
     UNION ALL
     SELECT FROM theft_reports WHERE brand_key = $1 AND serial = $2 AND closed_at IS NULL`,
    [brandKey, serial, id],
  );
  return claims.length > 0;
}
