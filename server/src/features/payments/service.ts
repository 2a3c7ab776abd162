import type { Transaction } from '../../db/query.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { applyListingPayment, lockOwnBusiness } from '../businesses/service.js';
import { lockOwnWatch } from '../watches/ownership.js';
import { applyRegistrationPayment } from '../watches/service.js';
import { getSucceededPayment, insertPayment } from './queries.js';
import type { Payment, PaymentBody } from './schemas.js';

/** The status and reference to record. Only a verified receipt gives `succeeded`. */
function verifyOutcome(
  { config, receiptVerifier }: Dependencies,
  body: PaymentBody,
): Pick<Payment, 'status' | 'providerRef'> {
  if (body.status !== 'succeeded') return { status: 'failed', providerRef: body.providerRef ?? '' };

  const productId =
    body.purpose === 'listing' ? config.LISTING_PRODUCT_ID : config.WATCH_REGISTRATION_PRODUCT_ID;
  const purchase = receiptVerifier.verifyReceipt(body.receipt ?? '', {
    productId,
    targetId: body.targetId,
  });
  if (purchase === null) throw new ApiError('invalid_receipt');
  return { status: 'succeeded', providerRef: purchase.transactionId };
}

/** Locks the user's watch or business, and returns the function that applies a payment to it. */
async function lockTarget(
  transaction: Transaction,
  userId: string,
  { purpose, targetId }: PaymentBody,
): Promise<() => Promise<void>> {
  const key = { id: targetId, ownerId: userId };
  if (purpose === 'listing') {
    const business = await lockOwnBusiness(transaction, key);
    return () => applyListingPayment(transaction, business);
  }
  const watch = await lockOwnWatch(transaction, key);
  return () => applyRegistrationPayment(transaction, watch);
}

export function recordPayment(
  dependencies: Dependencies,
  userId: string,
  body: PaymentBody,
): Promise<Payment> {
  const { purpose, targetId } = body;
  return withTransaction(dependencies.pool, async (transaction) => {
    const applyPayment = await lockTarget(transaction, userId, body);
    const outcome = verifyOutcome(dependencies, body);
    const payment = await insertPayment(transaction, userId, { purpose, targetId, ...outcome });
    if (payment?.status === 'succeeded') await applyPayment();
    if (payment) return payment;

    // The app sends a receipt again after a lost response.
    const recordedPayment = await getSucceededPayment(transaction, outcome.providerRef);
    if (recordedPayment.targetId !== targetId) throw new ApiError('receipt_already_used');
    return recordedPayment;
  });
}
