import type { LedgerEntry } from '@/app/api/schema';
import { showWarningToast } from '@/app/components/ui';
import { useOfflineWatches } from '@/app/hooks/watches/useWatches';
import { getWatchName } from '@/app/utils/watchName';
import { useOpenLedger } from './useOpenLedger';

/** Returns a function that announces new theft reports, except the user's own. */
export function useTheftToast(): (entries: LedgerEntry[]) => void {
  const openLedger = useOpenLedger();
  const ownWatches = useOfflineWatches()?.watches ?? [];

  function isOwnWatch(entry: LedgerEntry): boolean {
    return ownWatches.some(
      (watch) =>
        getWatchName(watch) === getWatchName(entry) && watch.serialMasked === entry.serialMasked,
    );
  }

  return (entries) => {
    const [entry, ...otherEntries] = entries.filter((candidate) => !isOwnWatch(candidate));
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
