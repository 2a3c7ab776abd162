import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { blockAccount, listBlockedAccounts, unblockAccount } from '@/app/api/blocks';
import type { Author, Listing } from '@/app/api/schema';
import { showErrorToast, showToast } from '@/app/components/ui';
import { queryKeys } from '@/app/hooks/queryKeys';
import { updatePagedItems, usePagedQuery, type PagedQuery } from '@/app/hooks/ui/usePagedQuery';

export type Account = Pick<Author, 'id' | 'displayName'>;

async function refetchFilteredContent(queryClient: QueryClient): Promise<void> {
  await Promise.all(
    [queryKeys.blocks, queryKeys.posts, queryKeys.directory].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}

export function useBlockedAccounts(): PagedQuery<Author> {
  return usePagedQuery(queryKeys.blocks, listBlockedAccounts);
}

/** Returns a function that removes the account's content from every loaded list, then tells the server. */
export function useBlock({ id, displayName }: Account): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    const snapshots = [queryKeys.postLists, queryKeys.directoryLists].flatMap((queryKey) =>
      queryClient.getQueriesData({ queryKey }),
    );
    updatePagedItems<{ author: Author }>(queryClient, queryKeys.postLists, (posts) =>
      posts.filter((post) => post.author.id !== id),
    );
    updatePagedItems<Listing>(queryClient, queryKeys.directoryLists, (listings) =>
      listings.filter((listing) => listing.userId !== id),
    );
    try {
      await blockAccount(id);
      showToast(`${displayName} is blocked. Undo it in Profile.`);
      await refetchFilteredContent(queryClient);
    } catch (error) {
      for (const [queryKey, data] of snapshots) queryClient.setQueryData(queryKey, data);
      showErrorToast(error as Error);
    }
  };
}

export function useUnblock({ id, displayName }: Account): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unblockAccount(id),
    onSuccess() {
      showToast(`${displayName} is unblocked.`);
      return refetchFilteredContent(queryClient);
    },
    onError: showErrorToast,
  });
}
