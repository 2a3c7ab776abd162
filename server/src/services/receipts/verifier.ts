export interface ExpectedPurchase {
  productId: string;
  /** The id of the watch or business that the purchase is for. */
  targetId: string;
}

export interface VerifiedPurchase {
  /** Identifies the purchase across all stores. */
  transactionId: string;
}

export interface ReceiptVerifier {
  /** Returns null unless `receipt` is a genuine, completed purchase that matches `expected`. */
  verifyReceipt(receipt: string, expected: ExpectedPurchase): VerifiedPurchase | null;
}

/** The message names the failed condition and holds no part of the receipt. */
export class ReceiptError extends Error {}

export function assertReceipt(condition: boolean, message: string): asserts condition {
  if (!condition) throw new ReceiptError(message);
}
