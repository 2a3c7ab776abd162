import { z } from 'zod';
import { createParameters } from '../../db/parameters.js';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../db/query.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { idSchema, storableStringSchema } from '../../http/schemas.js';
import { BRAND_NAMES } from '../businesses/queries.js';
import { getWebsiteLabel } from '../businesses/website.js';
import { listFilterOptions } from '../filter-options/queries.js';
import type { FilterOption, FilterOptionQuery } from '../filter-options/schemas.js';
import { LOGO_JSON } from '../images/queries.js';
import { buildNotBlockedCondition } from '../posts/visibility.js';
import type { Listing, ListingPage } from './schemas.js';
import {
  buildDistanceExpression,
  buildFilterCondition,
  buildFollowedCondition,
  type DirectoryFilter,
} from './search.js';

const cursorSchema = z.object({
  distance: z.int32(),
  searchName: storableStringSchema,
  id: idSchema,
});
type SortKey = z.output<typeof cursorSchema>;

interface ListingRow {
  listing: Omit<Listing, 'websiteLabel'>;
}

function buildListingJson(viewerId: string): string {
  return `json_build_object('id', id, 'userId', user_id, 'name', name, 'city', city,
    'description', description, 'website', website, 'brands', ${BRAND_NAMES}, 'logo', ${LOGO_JSON},
    'followerCount', follower_count, 'verifiedAt', format_timestamp(verified_at),
    'isFollowed', ${buildFollowedCondition(viewerId)})`;
}

function toListing({ listing }: ListingRow): Listing {
  return { ...listing, websiteLabel: listing.website && getWebsiteLabel(listing.website) };
}

async function countListings(database: Database, filter: DirectoryFilter): Promise<number> {
  const { values, bindValue } = createParameters();
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*) FROM listed_businesses business WHERE ${buildFilterCondition(filter, bindValue)}`,
    values,
  );
  return count;
}

function listListingRows(
  database: Database,
  filter: DirectoryFilter,
  after: SortKey | null,
  rowCount: number,
): Promise<(ListingRow & SortKey)[]> {
  const { values, bindValue } = createParameters();
  const distance = buildDistanceExpression(filter.searchText, bindValue);
  const conditions = [buildFilterCondition(filter, bindValue)];
  if (after) {
    // Without search text the distance is constant, and this form reduces to an index range.
    conditions.push(`(${distance} > ${bindValue(after.distance)} OR (
      ${distance} = ${bindValue(after.distance)}
      AND (search_name, id) > (${bindValue(after.searchName)}, ${bindValue(after.id)})))`);
  }
  return queryRows(
    database,
    `SELECT ${buildListingJson(bindValue(filter.viewerId))} AS listing,
       ${distance} AS distance, search_name AS "searchName", id
     FROM listed_businesses business
     WHERE ${conditions.join(' AND ')}
     ORDER BY distance, search_name, id LIMIT ${bindValue(rowCount)}`,
    values,
  );
}

export async function searchDirectory(
  database: Database,
  filter: DirectoryFilter,
  { cursor, limit }: PageQuery,
): Promise<ListingPage> {
  const after = decodeCursor(cursor, cursorSchema);
  const [rows, totalCount] = await Promise.all([
    listListingRows(database, filter, after, limit + 1),
    after ? null : countListings(database, filter),
  ]);
  const page = buildPage(rows, limit, ({ distance, searchName, id }) => ({
    distance,
    searchName,
    id,
  }));
  return { items: page.items.map(toListing), nextCursor: page.nextCursor, totalCount };
}

export async function findListing(
  database: Database,
  businessId: string,
  viewerId: string | null,
): Promise<Listing | null> {
  const row = await queryOptionalRow<ListingRow>(
    database,
    `SELECT ${buildListingJson('$2')} AS listing FROM listed_businesses business
     WHERE id = $1 AND ${buildNotBlockedCondition('business.user_id', '$2')}`,
    [businessId, viewerId],
  );
  return row && toListing(row);
}

/** Each city is shown in its most frequent spelling. */
export function listCities(
  database: Database,
  viewerId: string | null,
  query: FilterOptionQuery,
): Promise<Page<FilterOption>> {
  return listFilterOptions(
    database,
    query,
    (bindValue) => `
      SELECT city_key AS key, (array_agg(city ORDER BY count DESC, city COLLATE "C"))[1] AS name,
        sum(count)::bigint AS item_count
      FROM (SELECT city_key, city, count(*) FROM listed_businesses business
            WHERE ${buildNotBlockedCondition('business.user_id', bindValue(viewerId), 'hash')}
            GROUP BY city_key, city) spellings
      GROUP BY city_key`,
  );
}

export function insertFollow(
  database: Database,
  userId: string,
  businessId: string,
): Promise<void> {
  return executeStatement(
    database,
    'INSERT INTO follows (user_id, business_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, businessId],
  );
}

export function deleteFollow(
  database: Database,
  userId: string,
  businessId: string,
): Promise<void> {
  return executeStatement(database, 'DELETE FROM follows WHERE user_id = $1 AND business_id = $2', [
    userId,
    businessId,
  ]);
}
