import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Business } from '@/app/api/schema';
import { ListRow, Notice, RowGroup } from '@/app/components/ui';

export function ListingActions({ business: { id, status } }: { business: Business }): ReactElement {
  const navigation = useNavigation();
  const isListed = status === 'verified';
  return (
    <>
      {!isListed && (
        <Notice
          tone="warning"
          title="Your listing has lapsed"
          message="Your profile and stories are hidden. Renewing brings them back with your followers, with no new review."
        />
      )}
      <RowGroup>
        <ListRow
          icon="create-outline"
          title="Edit profile"
          subtitle="Description, logo, brands and more"
          onPress={() => navigation.navigate('BusinessEdit')}
        />
        {isListed && (
          <ListRow
            icon="eye-outline"
            title="Preview public profile"
            onPress={() => navigation.navigate('BusinessProfile', { id })}
          />
        )}
        {isListed && (
          <ListRow
            icon="images-outline"
            title="Post a story"
            onPress={() => navigation.navigate('NewStory')}
          />
        )}
      </RowGroup>
    </>
  );
}
