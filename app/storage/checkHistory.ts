import * as z from 'zod';
import { defineStoredValue } from './storedValue';

// An entry holds no result, because an earlier result must never be shown.
const historyEntrySchema = z.union([
  z.object({
    brand: z.string(),
    serial: z.string(),
    serialMasked: z.string(),
    checkedAt: z.string().datetime(),
  }),
  z.object({ code: z.string(), checkedAt: z.string().datetime() }),
]);
export type HistoryEntry = z.output<typeof historyEntrySchema>;

export const storedCheckHistory = defineStoredValue(
  'checkHistory',
  z.array(historyEntrySchema),
  [],
);
