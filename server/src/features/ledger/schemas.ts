import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { dateSchema, idSchema, searchTextSchema, timestampSchema } from '../../http/schemas.js';
import { filterOptionQuerySchema } from '../filter-options/schemas.js';

export const ledgerQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema,
  brand: searchTextSchema,
  model: searchTextSchema,
});
export type LedgerQuery = z.output<typeof ledgerQuerySchema>;

export const ledgerModelQuerySchema = filterOptionQuerySchema.extend({ brand: searchTextSchema });

export const ledgerEntrySchema = z
  .object({
    id: idSchema,
    brand: z.string(),
    model: z.string(),
    serialMasked: z.string(),
    stolenOn: dateSchema,
    region: z.string(),
    reportedAt: timestampSchema,
  })
  .meta({ id: 'LedgerEntry' });
export type LedgerEntry = z.output<typeof ledgerEntrySchema>;

export const ledgerEventSchema = z
  .union([
    z.object({ type: z.enum(['reported', 'closed']), entry: ledgerEntrySchema }),
    z.object({ type: z.literal('resync') }),
  ])
  .meta({
    id: 'LedgerEvent',
    description:
      'Each message of the WebSocket /ledger/events is an array of these. After resync, events may have been missed.',
  });
export type LedgerEvent = z.output<typeof ledgerEventSchema>;
