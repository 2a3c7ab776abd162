import { randomUUID } from 'expo-crypto';
import type { BillingService, PurchaseResult } from '@/app/services/billing';

const PRICES = { watch_registration: '£14.99', listing: '£149.00' };

export interface PurchasePrompt {
  price: string;
  chooseOutcome: (status: PurchaseResult['status']) => void;
}

/** Stands in for the store. `setPrompt` shows the dialog in which the developer picks the outcome. */
export function createDevBilling(
  setPrompt: (prompt: PurchasePrompt | null) => void,
): BillingService {
  return {
    getProduct: async (purpose) => ({ price: PRICES[purpose] }),
    async purchase(purpose) {
      const status = await new Promise<PurchaseResult['status']>((resolve) =>
        setPrompt({ price: PRICES[purpose], chooseOutcome: resolve }),
      );
      setPrompt(null);
      const providerRef = randomUUID();
      return status === 'succeeded'
        ? { status, providerRef, receipt: `dev-approved:${providerRef}` }
        : { status, providerRef };
    },
    finishPurchase: async () => undefined,
  };
}
