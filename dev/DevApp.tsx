import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { deviceServices } from '@/app/services/deviceServices';
import type { Services } from '@/app/services/types';
import { createBrowserServices } from './browser/browserServices';
import { readDevConfig } from './config';
import { createDevBilling, type PurchasePrompt } from './fakes/billing';
import { fakeNotifications } from './fakes/notifications';
import { PurchaseDialog } from './fakes/PurchaseDialog';

export function DevApp(): ReactElement {
  const [purchasePrompt, setPurchasePrompt] = useState<PurchasePrompt | null>(null);
  const [services] = useState<Services>(() => ({
    ...deviceServices,
    ...(Platform.OS === 'web' && createBrowserServices()),
    config: readDevConfig(),
    billing: createDevBilling(setPurchasePrompt),
    notifications: fakeNotifications,
  }));

  return (
    <>
      <App services={services} />
      {purchasePrompt && <PurchaseDialog prompt={purchasePrompt} />}
    </>
  );
}
