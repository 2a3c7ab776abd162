import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { connectLedgerSocket } from '@/app/api/ledgerSocket';
import type { LedgerEvent } from '@/app/api/schema';
import { useIsOwnEntry } from '@/app/hooks/ledger/useIsOwnEntry';
import { useLedgerCacheSync } from '@/app/hooks/ledger/useLedgerCacheSync';
import { useTheftToast } from '@/app/hooks/ledger/useTheftToast';
import { useIsForeground } from '@/app/hooks/ui/useIsForeground';
import { useIsOnline } from '@/app/hooks/ui/useIsOnline';
import { requireContext } from '@/app/utils/requireContext';

interface LedgerFeed {
  isLive: boolean;
  /** The number of reports that arrived since the Ledger tab was last shown. */
  unseenCount: number;
  markReportsSeen: () => void;
}

const LedgerFeedContext = createContext<LedgerFeed | null>(null);

/** Holds the app's one WebSocket while the app is online and in the foreground. */
export function LedgerFeedProvider({ children }: { children: ReactNode }): ReactElement {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const syncCache = useLedgerCacheSync();
  const isOwnEntry = useIsOwnEntry();
  const showTheftToast = useTheftToast();
  const [isLive, setIsLive] = useState(false);
  const [unseenCount, setUnseenCount] = useState(0);

  const handleEvents = useEffectEvent((events: LedgerEvent[]) => {
    const reportedEntries = events.flatMap((event) =>
      event.type === 'reported' && !isOwnEntry(event.entry) ? [event.entry] : [],
    );
    syncCache(events);
    showTheftToast(reportedEntries);
    setUnseenCount((count) => count + reportedEntries.length);
  });

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    return connectLedgerSocket({
      onOpen() {
        setIsLive(true);
        handleEvents([{ type: 'resync' }]);
      },
      onClose: () => setIsLive(false),
      onEvents: (events) => handleEvents(events),
    });
  }, [isOnline, isForeground]);

  const markReportsSeen = useCallback(() => setUnseenCount(0), []);
  const feed = useMemo(
    () => ({ isLive, unseenCount, markReportsSeen }),
    [isLive, unseenCount, markReportsSeen],
  );
  return <LedgerFeedContext value={feed}>{children}</LedgerFeedContext>;
}

export function useLedgerFeed(): LedgerFeed {
  return requireContext(use(LedgerFeedContext), 'LedgerFeedProvider');
}
