import { z } from 'zod';
import { createFieldError } from './errors.js';
import { idSchema, timestampSchema } from './schemas.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
/** ISO 8601 allows any number of fractional digits. PostgreSQL rejects a long value. */
const MAX_TIMESTAMP_LENGTH = 30;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

/** The sort key of a list that is ordered by a timestamp and an id. */
export const timeCursorSchema = z.object({
  time: timestampSchema.max(MAX_TIMESTAMP_LENGTH),
  id: idSchema,
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Returns the sort key that `cursor` encodes, or null for the first page. */
export function decodeCursor<Schema extends z.ZodType>(
  cursor: string | undefined,
  sortKeySchema: Schema,
): z.output<Schema> | null {
  if (!cursor) return null;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'cursor must be a nextCursor value of this list.');
  }
}

/** Builds a page from `rows`, which the query fetched with `LIMIT limit + 1`. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => object,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}

export function getCreationSortKey(row: {
  createdAt: string;
  id: string;
}): z.output<typeof timeCursorSchema> {
  return { time: row.createdAt, id: row.id };
}
