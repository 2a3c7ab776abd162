import type { QueryKey } from '@tanstack/react-query';
import type { Page } from '@/app/api/operations';
import type { FilterOption } from '@/app/api/schema';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export interface FilterOptionSource {
  queryKey: QueryKey;
  listOptions: (query: { q: string; cursor?: string }) => Promise<Page<FilterOption>>;
}

export function useFilterOptions(
  { queryKey, listOptions }: FilterOptionSource,
  q = '',
): PagedQuery<FilterOption & { id: string }> {
  return usePagedQuery(
    [...queryKey, q],
    async (cursor) => {
      const page = await listOptions({ q, cursor });
      return { ...page, items: page.items.map((option) => ({ ...option, id: option.key })) };
    },
    { keepsPreviousItems: true },
  );
}
