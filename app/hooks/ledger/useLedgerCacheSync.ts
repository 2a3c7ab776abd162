import {
  useQueryClient,
  type Query,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { CheckResult, LedgerEntry, LedgerEvent } from '@/app/api/schema';
import { queryKeys } from '@/app/hooks/queryKeys';
import { updatePagedItems } from '@/app/hooks/ui/usePagedQuery';
import { toComparisonKey } from '@/app/utils/text';

/** A filtered refetch can count toward the lookup limit, so a burst of events causes only one. */
const REFETCH_DELAY_MS = 1_500;

/** `invalidateQueries` alone would keep a first request that started before the event. */
async function restartQueries(queryClient: QueryClient, filters: QueryFilters): Promise<void> {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Equal for two serials that differ only by O and 0, I and 1, or leading zeros. */
function getFoldedSuffix(serialMasked: string): string {
  return serialMasked.slice(-2).replace(/O/g, '0').replace(/I/g, '1');
}

/** Many serials share a mask, so a match only triggers a new check. The server decides the result. */
function mayAffectCheck(entry: LedgerEntry, check: CheckResult | undefined): boolean {
  if (!check) return true;
  if (toComparisonKey(check.query.brand ?? '') !== toComparisonKey(entry.brand)) return false;
  const mayBeSimilar =
    check.result === 'no_record' &&
    getFoldedSuffix(check.query.serialMasked ?? '') === getFoldedSuffix(entry.serialMasked);
  if (mayBeSimilar) return true;
  // The result for a revoked certificate has no masked serial.
  return (
    check.certificate?.revoked === true ||
    [check.query.serialMasked, check.watch?.serialMasked].includes(entry.serialMasked)
  );
}

/** Edits a loaded list. A list in any other state is fetched again. */
function updateList(
  queryClient: QueryClient,
  { queryKey, state }: Query,
  updateEntries: (entries: LedgerEntry[], pageIndex: number) => LedgerEntry[],
): void {
  // A response in flight would overwrite the edit, and an edit would mark a failed list as current.
  const isLoaded = state.status === 'success' && state.fetchStatus === 'idle';
  if (isLoaded) updatePagedItems(queryClient, queryKey, updateEntries);
  else void restartQueries(queryClient, { queryKey });
}

function applyEvent(queryClient: QueryClient, event: LedgerEvent): void {
  if (event.type === 'resync') {
    void restartQueries(queryClient, { queryKey: queryKeys.ledger });
    void restartQueries(queryClient, { queryKey: queryKeys.check });
    return;
  }

  const { entry } = event;
  const queryCache = queryClient.getQueryCache();
  if (event.type === 'reported') {
    for (const list of queryCache.findAll({ queryKey: queryKeys.unfilteredLedger })) {
      updateList(queryClient, list, (items, pageIndex) =>
        pageIndex === 0 ? [entry, ...items] : items,
      );
    }
  } else {
    for (const list of queryCache.findAll({ queryKey: queryKeys.ledgerLists })) {
      updateList(queryClient, list, (items) => items.filter((item) => item.id !== entry.id));
    }
    void restartQueries(queryClient, { queryKey: [...queryKeys.ledgerEntry, entry.id] });
  }

  const checks = queryClient.getQueriesData<CheckResult>({ queryKey: queryKeys.check });
  for (const [queryKey, check] of checks) {
    if (mayAffectCheck(entry, check)) void restartQueries(queryClient, { queryKey });
  }
}

/** Returns a function that applies ledger events to the loaded ledger and to open check results. */
export function useLedgerCacheSync(): (events: LedgerEvent[]) => void {
  const queryClient = useQueryClient();
  const reportedBrandKeys = useRef(new Set<string>());
  const refetchTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(refetchTimer.current), []);

  function refetchFilteredLists(): void {
    // A list without a brand filter has the empty key.
    for (const brandKey of ['', ...reportedBrandKeys.current]) {
      void restartQueries(queryClient, { queryKey: [...queryKeys.filteredLedger, brandKey] });
    }
    reportedBrandKeys.current.clear();
    refetchTimer.current = undefined;
  }

  return (events) => {
    for (const event of events) {
      applyEvent(queryClient, event);
      if (event.type !== 'reported') continue;
      reportedBrandKeys.current.add(toComparisonKey(event.entry.brand));
      refetchTimer.current ??= setTimeout(refetchFilteredLists, REFETCH_DELAY_MS);
    }
  };
}
