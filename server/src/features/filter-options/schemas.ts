import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { searchTextSchema } from '../../http/schemas.js';

export const filterOptionQuerySchema = pageQuerySchema.extend({ q: searchTextSchema });
export type FilterOptionQuery = z.output<typeof filterOptionQuerySchema>;

/** A value of a list's filter, with the number of items that have it. */
export const filterOptionSchema = z
  .object({ key: z.string(), name: z.string(), itemCount: z.int() })
  .meta({ id: 'FilterOption' });
export type FilterOption = z.output<typeof filterOptionSchema>;
