import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoryCard } from '@/app/components/community/StoryCard';
import { ListingDetails } from '@/app/components/directory/ListingDetails';
import { ListingHeader } from '@/app/components/directory/ListingHeader';
import {
  PagedList,
  QueryStateScreen,
  Screen,
  SectionHeader,
  StatusBarBackdrop,
} from '@/app/components/ui';
import { useStories } from '@/app/hooks/community/useStories';
import { useListing } from '@/app/hooks/directory/useDirectory';
import { useIsScrolled } from '@/app/hooks/ui/useIsScrolled';
import { refetchQueries } from '@/app/hooks/ui/useResource';
import type { ScreenProps } from '@/app/navigation/routes';
import { spacing } from '@/app/styles';

export function BusinessProfileScreen({
  route: { params },
}: ScreenProps<'BusinessProfile'>): ReactElement {
  const listingQuery = useListing(params.id);
  const stories = useStories(params.id);
  const [isScrolled, scrollProps] = useIsScrolled();
  const listing = listingQuery.data;
  if (!listing)
    return (
      <QueryStateScreen
        title="Business"
        query={listingQuery}
        notFoundMessage="This business isn’t listed as verified right now."
      />
    );

  const header = (
    <>
      <View style={styles.fullWidth}>
        <ListingHeader listing={listing} />
      </View>
      <ListingDetails listing={listing} />
      <SectionHeader title="Stories" />
    </>
  );
  return (
    <Screen>
      <PagedList
        query={{
          ...stories,
          refetch: () => refetchQueries(listingQuery, stories),
        }}
        header={header}
        {...scrollProps}
        renderItem={({ item }) => <StoryCard story={item} />}
        skeleton={{ cardCount: 1, avatar: 'square', imageHeight: 180 }}
        emptyState={{
          icon: 'images-outline',
          title: 'No stories yet',
          message: 'Followers see this business’s stock and market updates first.',
        }}
      />
      {isScrolled && <StatusBarBackdrop />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginTop: -spacing.lg, marginHorizontal: -spacing.lg, marginBottom: spacing.xs },
});
