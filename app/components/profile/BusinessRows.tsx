import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, RowGroup, SectionHeader } from '@/app/components/ui';
import { BUSINESS_STATUS_BADGES } from '@/app/content/businessStatus';
import { useOpenOwnBusiness, useOwnBusiness } from '@/app/hooks/business/useOwnBusiness';
import { useSession } from '@/app/providers/SessionProvider';

export function BusinessRows(): ReactElement {
  const navigation = useNavigation();
  const { user } = useSession();
  const business = useOwnBusiness().data;
  const openOwnBusiness = useOpenOwnBusiness();
  return (
    <>
      <SectionHeader title="Businesses" />
      <RowGroup>
        <ListRow
          icon="storefront-outline"
          title="Directory"
          subtitle="Find a verified dealer"
          onPress={() => navigation.navigate('Directory')}
        />
        {user && (
          <ListRow
            icon="heart-outline"
            title="Followed businesses"
            onPress={() => navigation.navigate('FollowedBusinesses')}
          />
        )}
        <ListRow
          icon="briefcase-outline"
          title={business ? 'My business' : 'List your business'}
          subtitle={
            business
              ? `${business.name} · ${BUSINESS_STATUS_BADGES[business.status].label}`
              : 'Get verified and post stories'
          }
          onPress={openOwnBusiness}
        />
      </RowGroup>
    </>
  );
}
