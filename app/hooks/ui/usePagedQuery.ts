import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '@/app/api/operations';

export interface PagedQuery<Item> {
  items: Item[];
  totalCount: number | null;
  isLoaded: boolean;
  /** Milliseconds since the epoch. */
  loadedAt: number;
  /** A failed first load or refresh. */
  error: Error | null;
  /** The items are those of the previous key. */
  isPlaceholder: boolean;
  hasNextPage: boolean;
  hasNextPageFailed: boolean;
  loadNextPage: () => void;
  /** Resolves to the error of a failed request. */
  refetch: () => Promise<Error | null>;
}

interface PagedQueryOptions {
  enabled?: boolean;
  gcTime?: number;
  /** Shows the previous key's items while the new key loads, for search as you type. */
  keepsPreviousItems?: boolean;
}

/** Each `queryKey` has its own cache entry, so a slow earlier response never replaces a later one. */
export function usePagedQuery<Item extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  { keepsPreviousItems, ...options }: PagedQueryOptions = {},
): PagedQuery<Item> {
  const {
    data,
    dataUpdatedAt,
    error,
    isPlaceholderData,
    hasNextPage,
    isFetchNextPageError,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    ...options,
  });

  // An item that was inserted locally can arrive again with a later page.
  const items = useMemo(() => {
    const pageItems = data?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(pageItems.map((item) => [item.id, item])).values()];
  }, [data]);

  return {
    items,
    totalCount: data?.pages[0]?.totalCount ?? null,
    isLoaded: data !== undefined,
    loadedAt: dataUpdatedAt,
    error: isFetchNextPageError ? null : error,
    isPlaceholder: isPlaceholderData,
    hasNextPage,
    hasNextPageFailed: isFetchNextPageError && !isFetchingNextPage,
    loadNextPage() {
      if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
    },
    refetch: () => refetch().then((result) => result.error),
  };
}

/** Edits the loaded pages of every list whose key starts with `queryKey`. */
export function updatePagedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: updateItems(page.items, index),
        })),
      },
  );
}
