import type { LedgerEntry } from '@/app/api/schema';
import { useOfflineWatches } from '@/app/hooks/watches/useWatches';
import { getWatchName } from '@/app/utils/watchName';

/** A ledger entry names no owner, so the returned predicate compares it with the user's watches. */
export function useIsOwnEntry(): (entry: LedgerEntry) => boolean {
  const ownWatches = useOfflineWatches()?.watches ?? [];
  return (entry) =>
    ownWatches.some(
      (watch) =>
        getWatchName(watch) === getWatchName(entry) && watch.serialMasked === entry.serialMasked,
    );
}
