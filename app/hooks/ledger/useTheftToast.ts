import type { LedgerEntry } from '@/app/api/schema';
import { showWarningToast } from '@/app/components/ui';
import { getWatchName } from '@/app/utils/watchName';
import { useOpenLedger } from './useOpenLedger';

/** Returns a function that announces new theft reports. */
export function useTheftToast(): (entries: LedgerEntry[]) => void {
  const openLedger = useOpenLedger();

  return (entries) => {
    const [entry, ...otherEntries] = entries;
    if (!entry) return;
    if (otherEntries.length === 0)
      showWarningToast(`Just reported stolen: ${getWatchName(entry)}, ${entry.region}`, () =>
        openLedger(entry.id),
      );
    else
      showWarningToast(`${otherEntries.length + 1} watches were just reported stolen`, () =>
        openLedger(null),
      );
  };
}
