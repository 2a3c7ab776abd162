import type { ReceiptVerifier } from '../../src/services/receipts/verifier.js';

/** Accepts `dev-approved:TRANSACTION_ID`, which the app's dev entry sends. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt(receipt) {
    const transactionId = /^dev-approved:(\S{1,200})$/.exec(receipt)?.[1];
    return transactionId === undefined ? null : { transactionId };
  },
};
