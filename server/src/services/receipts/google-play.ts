import { verify, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import { assertReceipt, type ExpectedPurchase, type VerifiedPurchase } from './verifier.js';

/** Google also signs pending purchases, which have the state 4. */
const PURCHASED_STATE = 0;

export interface GooglePlaySettings {
  publicKey: KeyObject;
  packageName: string;
}

const receiptSchema = z.object({ originalJson: z.string(), signature: z.string() });
const purchaseSchema = z.object({
  purchaseToken: z.string(),
  packageName: z.string(),
  productId: z.string(),
  purchaseState: z.number(),
  obfuscatedProfileId: z.string(),
});

/** Verifies the JSON `{originalJson, signature}` of a Play Billing purchase, or throws. */
export function verifyGooglePlayReceipt(
  receipt: string,
  expected: ExpectedPurchase,
  { publicKey, packageName }: GooglePlaySettings,
): VerifiedPurchase {
  const { originalJson, signature } = receiptSchema.parse(JSON.parse(receipt));
  assertReceipt(
    verify('sha1', Buffer.from(originalJson), publicKey, Buffer.from(signature, 'base64')),
    'signature is invalid',
  );

  const purchase = purchaseSchema.parse(JSON.parse(originalJson));
  assertReceipt(purchase.packageName === packageName, 'packageName differs');
  assertReceipt(purchase.productId === expected.productId, 'productId differs');
  assertReceipt(
    purchase.purchaseState === PURCHASED_STATE,
    `purchaseState is not ${PURCHASED_STATE}`,
  );
  assertReceipt(
    purchase.obfuscatedProfileId === expected.targetId,
    'obfuscatedProfileId differs from targetId',
  );
  return { transactionId: `google_play:${purchase.purchaseToken}` };
}
