import * as z from 'zod';
import { defineStoredValue, type StoredValue } from './storedValue';

const pendingReceiptSchema = z.object({
  targetId: z.string(),
  providerRef: z.string(),
  receipt: z.string(),
});
export type PendingReceipt = z.output<typeof pendingReceiptSchema>;

/** Receipts that the server has not recorded yet. They are kept across sign-out. */
export function getStoredReceipts(userId: string): StoredValue<PendingReceipt[]> {
  return defineStoredValue(`pendingReceipts.${userId}`, z.array(pendingReceiptSchema), []);
}
