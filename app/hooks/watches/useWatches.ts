import { useEffect } from 'react';
import type { Watch } from '@/app/api/schema';
import { getWatch, listWatches } from '@/app/api/watches';
import { queryKeys } from '@/app/hooks/queryKeys';
import { usePagedQuery, type PagedQuery } from '@/app/hooks/ui/usePagedQuery';
import { useResource, type Resource } from '@/app/hooks/ui/useResource';
import { useStoredValue } from '@/app/hooks/ui/useStoredValue';
import { useSession } from '@/app/providers/SessionProvider';
import { storedWatchCache, type WatchCache, type WatchSummary } from '@/app/storage/watchCache';

/** The largest page, so that the offline copy holds a whole collection without scrolling. */
const PAGE_SIZE = 100;

/** The member's watches. Every successful load also updates the offline copy. */
export function useWatches(ownerId: string): PagedQuery<WatchSummary> {
  const watches = usePagedQuery([...queryKeys.watchList, ownerId], (cursor) =>
    listWatches({ cursor, limit: PAGE_SIZE }),
  );
  const [, updateCache] = useStoredValue(storedWatchCache);
  const { isLoaded, items, loadedAt } = watches;
  useEffect(() => {
    if (isLoaded)
      updateCache(() => ({ ownerId, updatedAt: new Date(loadedAt).toISOString(), watches: items }));
  }, [isLoaded, items, loadedAt, ownerId, updateCache]);
  return watches;
}

export function useOfflineWatches(): WatchCache | null {
  const { user } = useSession();
  const [cache] = useStoredValue(storedWatchCache);
  return cache && cache.ownerId === user?.id ? cache : null;
}

export function useWatch(id: string): Resource<Watch> {
  return useResource([...queryKeys.watch, id], () => getWatch(id));
}
