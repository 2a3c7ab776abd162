import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../db/query.js';
import {
  buildPage,
  decodeCursor,
  timeCursorSchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import { normalizeSearchText } from '../../utils/search-text.js';
import type { ResolvedBrand } from '../brands/catalog.js';
import { buildImageListJson, LOGO_JSON } from '../images/queries.js';
import { buildFailedPaymentCondition } from '../payments/queries.js';
import type { ApplicationBody, Business } from './schemas.js';

/** An SQL expression for the brand names of a row of `businesses` that has the alias `business`. */
export const BRAND_NAMES =
  'ARRAY(SELECT brand FROM business_brands WHERE business_id = business.id ORDER BY sort_index)';

const IS_LISTING_EXPIRED = `status = 'verified' AND listing_paid_until < get_utc_date()`;

const SELECT_BUSINESSES = `
  SELECT id, user_id AS "userId", name, reg_number AS "regNumber", city, description, website,
    ${BRAND_NAMES} AS brands, ${LOGO_JSON} AS logo,
    ${buildImageListJson(`image.business_id = business.id AND image.kind <> 'logo'`)} AS documents,
    CASE WHEN ${IS_LISTING_EXPIRED} THEN 'lapsed' ELSE status END AS status,
    reject_reason AS "rejectReason",
    ${buildFailedPaymentCondition('business.id')} AS "hasFailedPayment",
    listing_paid_until AS "listingPaidUntil", follower_count AS "followerCount",
    review_requested_at AS "submittedAt"
  FROM businesses business`;

export function findBusiness(database: Database, businessId: string): Promise<Business | null> {
  return queryOptionalRow(database, `${SELECT_BUSINESSES} WHERE id = $1`, [businessId]);
}

export function findUserBusiness(database: Database, userId: string): Promise<Business | null> {
  return queryOptionalRow(database, `${SELECT_BUSINESSES} WHERE user_id = $1`, [userId]);
}

/** Reads in a second statement, whose snapshot includes the writes of the previous lock holder. */
export async function lockBusiness(
  transaction: Transaction,
  businessId: string,
): Promise<Business | null> {
  await executeStatement(transaction, 'SELECT FROM businesses WHERE id = $1 FOR NO KEY UPDATE', [
    businessId,
  ]);
  return findBusiness(transaction, businessId);
}

export async function listBusinessesUnderReview(
  database: Database,
  { cursor, limit }: PageQuery,
): Promise<Page<Business>> {
  const after = decodeCursor(cursor, timeCursorSchema);
  const rows = await queryRows<Business>(
    database,
    `${SELECT_BUSINESSES}
     WHERE status = 'under_review'
       AND ($1::timestamptz IS NULL OR (review_requested_at, id) > ($1, $2))
     ORDER BY review_requested_at, id LIMIT $3`,
    [after?.time, after?.id, limit + 1],
  );
  return buildPage(rows, limit, (row) => ({ time: row.submittedAt, id: row.id }));
}

/** Returns null if the user already has a business. */
export function insertBusiness(
  database: Database,
  userId: string,
  { name, regNumber, city }: ApplicationBody,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    `INSERT INTO businesses (user_id, name, search_name, reg_number, city, city_key)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (user_id) DO NOTHING RETURNING id`,
    [userId, name, normalizeSearchText(name), regNumber, city, normalizeSearchText(city)],
  );
}

/** Writes the mutable columns of a locked business, and the times at which it enters and passes review. */
export function updateBusiness(transaction: Transaction, business: Business): Promise<void> {
  const { id, name, regNumber, city, description, website, status, rejectReason } = business;
  const searchName = normalizeSearchText(name);
  const cityKey = normalizeSearchText(city);
  return executeStatement(
    transaction,
    `UPDATE businesses SET name = $2, search_name = $3, reg_number = $4, city = $5, city_key = $6,
       description = $7, website = $8, status = $9, reject_reason = $10,
       review_requested_at = CASE WHEN $9 = 'under_review' AND status <> $9
         THEN now() ELSE review_requested_at END,
       verified_at = CASE WHEN $9 = 'verified' AND status = 'under_review'
         THEN now() ELSE verified_at END
     WHERE id = $1`,
    [id, name, searchName, regNumber, city, cityKey, description, website, status, rejectReason],
  );
}

export async function replaceBusinessBrands(
  transaction: Transaction,
  businessId: string,
  brands: ResolvedBrand[],
): Promise<void> {
  await executeStatement(transaction, 'DELETE FROM business_brands WHERE business_id = $1', [
    businessId,
  ]);
  await executeStatement(
    transaction,
    `INSERT INTO business_brands (business_id, brand_key, brand, sort_index)
     SELECT $1, * FROM unnest($2::text[], $3::text[]) WITH ORDINALITY
     ON CONFLICT DO NOTHING`,
    [businessId, brands.map((brand) => brand.key), brands.map((brand) => brand.name)],
  );
}

/** Adds 12 months to the later of today and the paid-until date. */
export function extendListing(database: Database, businessId: string): Promise<void> {
  return executeStatement(
    database,
    `UPDATE businesses
     SET listing_paid_until = greatest(listing_paid_until, get_utc_date()) + interval '12 months'
     WHERE id = $1`,
    [businessId],
  );
}

export function markExpiredListingsLapsed(database: Database): Promise<void> {
  return executeStatement(
    database,
    `UPDATE businesses SET status = 'lapsed' WHERE ${IS_LISTING_EXPIRED}`,
  );
}
