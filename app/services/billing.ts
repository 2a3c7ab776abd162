import type { PaymentPurpose } from '@/app/api/schema';

export type PurchaseResult =
  | { status: 'succeeded'; providerRef: string; receipt: string }
  | { status: 'failed' | 'cancelled'; providerRef: string };

export interface BillingService {
  /** The localized price, or null where purchases are unavailable. */
  getProduct(purpose: PaymentPurpose): Promise<{ price: string } | null>;
  purchase(purpose: PaymentPurpose, targetId: string): Promise<PurchaseResult>;
  /** Called once the server has recorded the purchase. Google refunds one that is never finished. */
  finishPurchase(providerRef: string): Promise<void>;
}

/** For a build without a store adapter. docs/deployment.md specifies an adapter. */
export const unavailableBilling: BillingService = {
  getProduct: async () => null,
  purchase: async () => ({ status: 'failed', providerRef: '' }),
  finishPurchase: async () => undefined,
};
