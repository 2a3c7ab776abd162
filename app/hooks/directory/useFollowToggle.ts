import { useMutation, useQueryClient } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { setFollowed } from '@/app/api/directory';
import type { Listing } from '@/app/api/schema';
import { showErrorToast } from '@/app/components/ui';
import { queryKeys } from '@/app/hooks/queryKeys';
import { updatePagedItems } from '@/app/hooks/ui/usePagedQuery';
import { useSignInGate } from '@/app/providers/SignInGateProvider';

/** Returns a function that follows or unfollows at once, and rolls back if the request fails. */
export function useFollowToggle({ id, name, isFollowed }: Listing): () => void {
  const queryClient = useQueryClient();
  const requireSignIn = useSignInGate();

  function cacheFollowState(shouldFollow: boolean): void {
    function updateListing(listing: Listing): Listing {
      if (listing.id !== id || listing.isFollowed === shouldFollow) return listing;
      return {
        ...listing,
        isFollowed: shouldFollow,
        followerCount: listing.followerCount + (shouldFollow ? 1 : -1),
      };
    }
    updatePagedItems<Listing>(queryClient, queryKeys.directoryLists, (listings) =>
      listings.map(updateListing),
    );
    queryClient.setQueryData<Listing>(
      [...queryKeys.listing, id],
      (listing) => listing && updateListing(listing),
    );
  }

  const { mutate } = useMutation({
    mutationFn: (shouldFollow: boolean) => setFollowed(id, shouldFollow),
    // Requests of one scope run in sequence, so the last tap wins.
    scope: { id },
    onMutate: cacheFollowState,
    onError(error, shouldFollow) {
      cacheFollowState(!shouldFollow);
      showErrorToast(error);
    },
    async onSuccess() {
      // A request that started before the follow was saved would overwrite it.
      await queryClient.cancelQueries({ queryKey: queryKeys.directory });
      void queryClient.invalidateQueries({ queryKey: queryKeys.directory });
      void queryClient.invalidateQueries({ queryKey: queryKeys.stories });
    },
  });

  return () => {
    void selectionAsync();
    requireSignIn(`Sign in to follow ${name}`, () => mutate(!isFollowed));
  };
}
