import { z } from 'zod';
import { createParameters, type BindValue } from '../../db/parameters.js';
import { queryRows, type Database } from '../../db/query.js';
import { splitSearchWords } from '../../db/search.js';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.js';
import { storableStringSchema } from '../../http/schemas.js';
import type { FilterOption, FilterOptionQuery } from './schemas.js';

const cursorSchema = z.object({ itemCount: z.int32(), key: storableStringSchema });

/**
 * Searches and pages filter options, most frequent first. `buildSource` returns a query with the
 * columns `key`, `name` and `item_count`.
 */
export async function listFilterOptions(
  database: Database,
  { q, cursor, limit }: FilterOptionQuery,
  buildSource: (bindValue: BindValue) => string,
): Promise<Page<FilterOption>> {
  const { values, bindValue } = createParameters();
  const patterns = splitSearchWords(q).map((word) => `%${word}%`);
  const conditions = [`key LIKE ALL (${bindValue(patterns)})`];
  const after = decodeCursor(cursor, cursorSchema);
  if (after)
    conditions.push(
      `(-item_count, key) > (${bindValue(-after.itemCount)}, ${bindValue(after.key)})`,
    );

  const rows = await queryRows<FilterOption>(
    database,
    `SELECT key, name, item_count AS "itemCount" FROM (${buildSource(bindValue)}) source
     WHERE ${conditions.join(' AND ')}
     ORDER BY item_count DESC, key LIMIT ${bindValue(limit + 1)}`,
    values,
  );
  return buildPage(rows, limit, ({ itemCount, key }) => ({ itemCount, key }));
}
