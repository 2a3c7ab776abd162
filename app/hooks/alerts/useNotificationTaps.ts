import { useEffect } from 'react';
import { useOpenLedger } from '@/app/hooks/ledger/useOpenLedger';
import { useServices } from '@/app/providers/ServicesProvider';

export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const openLedger = useOpenLedger();
  useEffect(() => notifications.subscribeToTaps(openLedger), [notifications, openLedger]);
}
