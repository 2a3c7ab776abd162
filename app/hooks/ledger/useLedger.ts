import { createNetworkError } from '@/app/api/errors';
import { getLedgerEntry, listLedgerBrands, listLedgerModels, searchLedger } from '@/app/api/ledger';
import type { LedgerEntry } from '@/app/api/schema';
import { queryKeys } from '@/app/hooks/queryKeys';
import type { FilterOptionSource } from '@/app/hooks/ui/useFilterOptions';
import { useIsOnline } from '@/app/hooks/ui/useIsOnline';
import { usePagedQuery, type PagedQuery } from '@/app/hooks/ui/usePagedQuery';
import { useResource, type Resource } from '@/app/hooks/ui/useResource';
import { toComparisonKey } from '@/app/utils/text';

interface LedgerFilters {
  q: string;
  brand: string;
  model: string;
}

/** Has no items while offline or after a failed refresh: an old list could omit a stolen watch. */
export function useLedger(filters: LedgerFilters): PagedQuery<LedgerEntry> {
  const isOnline = useIsOnline();
  const keyPrefix = Object.values(filters).some(Boolean)
    ? queryKeys.filteredLedger
    : queryKeys.unfilteredLedger;
  const ledger = usePagedQuery(
    [...keyPrefix, toComparisonKey(filters.brand), filters, isOnline],
    (cursor) => searchLedger({ ...filters, cursor }),
    { enabled: isOnline, gcTime: 0 },
  );

  const error = isOnline ? ledger.error : createNetworkError();
  return error ? { ...ledger, error, items: [], isLoaded: false, hasNextPage: false } : ledger;
}

export function useLedgerEntry(id: string): Resource<LedgerEntry> {
  const isOnline = useIsOnline();
  const entry = useResource([...queryKeys.ledgerEntry, id], () => getLedgerEntry(id), {
    gcTime: 0,
  });
  const error = isOnline ? entry.error : createNetworkError();
  return error ? { ...entry, error, data: undefined } : entry;
}

export const ledgerBrandSource: FilterOptionSource = {
  queryKey: queryKeys.ledgerBrands,
  listOptions: listLedgerBrands,
};

export function getLedgerModelSource(brand: string): FilterOptionSource {
  return {
    queryKey: [...queryKeys.ledgerModels, brand],
    listOptions: (query) => listLedgerModels({ ...query, brand }),
  };
}
