import type { ReactElement } from 'react';
import { ListingCard } from '@/app/components/directory/ListingCard';
import { Header, PagedList, Screen, TitleBar } from '@/app/components/ui';
import { useDirectory } from '@/app/hooks/directory/useDirectory';
import type { ScreenProps } from '@/app/navigation/routes';

export function FollowedBusinessesScreen({
  navigation,
}: ScreenProps<'FollowedBusinesses'>): ReactElement {
  const followedListings = useDirectory({ isFollowedOnly: true });
  return (
    <Screen>
      <Header>
        <TitleBar title="Followed businesses" />
      </Header>
      <PagedList
        query={followedListings}
        renderItem={({ item }) => <ListingCard listing={item} />}
        skeleton={{ avatar: 'square', lineCount: 1 }}
        emptyState={{
          icon: 'heart-outline',
          title: 'Not following anyone',
          message: 'Follow a business to see its stories first.',
          action: { label: 'Open the directory', onPress: () => navigation.navigate('Directory') },
        }}
      />
    </Screen>
  );
}
