import type { ReactElement } from 'react';
import type { Listing } from '@/app/api/schema';
import { Button } from '@/app/components/ui';
import { useFollowToggle } from '@/app/hooks/directory/useFollowToggle';

export function FollowButton({
  listing,
  isOnHeader,
}: {
  listing: Listing;
  isOnHeader?: boolean;
}): ReactElement {
  const toggleFollow = useFollowToggle(listing);
  const label = listing.isFollowed ? 'Following' : 'Follow';
  const followedVariant = isOnHeader ? 'header' : 'outline';
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${listing.name}`}
      size={isOnHeader ? 'medium' : 'small'}
      variant={listing.isFollowed ? followedVariant : 'primary'}
      onPress={toggleFollow}
    />
  );
}
