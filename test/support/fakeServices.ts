import type { BillingService, PurchaseResult } from '@/app/services/billing';
import type { SessionStorage } from '@/app/services/sessionStorage';
import type { Services } from '@/app/services/types';
import { API_URL } from './factories';

export const PRICE = '£14.99';
export const PURCHASE = { providerRef: 'transaction-1', receipt: 'signed-receipt' };

/** A store in which every purchase ends with `status`. */
export function createFakeBilling(status: PurchaseResult['status']): BillingService {
  const result: PurchaseResult =
    status === 'succeeded'
      ? { status, ...PURCHASE }
      : { status, providerRef: PURCHASE.providerRef };
  return {
    getProduct: async () => ({ price: PRICE }),
    purchase: jest.fn(async () => result),
    finishPurchase: jest.fn(async () => undefined),
  };
}

export function createFakeSessionStorage(initialValue: string | null): SessionStorage {
  let storedValue = initialValue;
  return {
    readSession: async () => storedValue,
    async writeSession(value) {
      storedValue = value;
    },
    async deleteSession() {
      storedValue = null;
    },
  };
}

/** Every permission is granted and every purchase succeeds. */
export function createFakeServices(): Services {
  return {
    config: { apiUrl: API_URL, linkOrigins: [API_URL], supportEmail: 'support@lugmark.test' },
    billing: createFakeBilling('succeeded'),
    sessionStorage: createFakeSessionStorage(null),
    notifications: {
      requestPermission: jest.fn(async () => true),
      getPushToken: async () => ({ token: 'push-token', platform: 'ios' }),
      subscribeToTaps: () => () => undefined,
    },
    documents: {
      sharePdf: jest.fn(async () => undefined),
      printPdf: jest.fn(async () => undefined),
    },
    photos: {
      requestPermission: jest.fn(async () => true),
      pickPhoto: jest.fn(async () => 'file:///cache/photo.jpg'),
      createFilePart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
    },
    DatePicker: () => null,
    shareText: jest.fn(async () => undefined),
    deleteCachedFiles: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
  };
}
