import { getListing, listCities, searchDirectory } from '@/app/api/directory';
import type { Listing } from '@/app/api/schema';
import { queryKeys } from '@/app/hooks/queryKeys';
import type { FilterOptionSource } from '@/app/hooks/ui/useFilterOptions';
import { usePagedQuery, type PagedQuery } from '@/app/hooks/ui/usePagedQuery';
import { useResource, type Resource } from '@/app/hooks/ui/useResource';

export interface DirectoryFilters {
  q: string;
  city: string;
  brand: string;
  isFollowedOnly: boolean;
}

export const NO_DIRECTORY_FILTERS: DirectoryFilters = {
  q: '',
  city: '',
  brand: '',
  isFollowedOnly: false,
};

export function useDirectory(filters: Partial<DirectoryFilters> = {}): PagedQuery<Listing> {
  const { isFollowedOnly, ...textFilters } = { ...NO_DIRECTORY_FILTERS, ...filters };
  return usePagedQuery(
    [...queryKeys.directoryLists, textFilters, isFollowedOnly],
    (cursor) => searchDirectory({ ...textFilters, followed: `${isFollowedOnly}`, cursor }),
    { keepsPreviousItems: true },
  );
}

export function useListing(id: string): Resource<Listing> {
  return useResource([...queryKeys.listing, id], () => getListing(id));
}

export const citySource: FilterOptionSource = {
  queryKey: queryKeys.cities,
  listOptions: listCities,
};
