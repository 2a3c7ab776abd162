import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/db/query.js';
import { insertRow } from './insert-row.js';

interface PaymentOptions {
  userId: string;
  purpose: 'watch_registration' | 'listing';
  targetId: string;
  status?: 'succeeded' | 'failed';
}

export async function createPayment(
  database: Database,
  { userId, purpose, targetId, status = 'succeeded' }: PaymentOptions,
): Promise<void> {
  await insertRow(database, 'payments', {
    user_id: userId,
    purpose,
    target_id: targetId,
    status,
    provider_ref: randomUUID(),
  });
}
