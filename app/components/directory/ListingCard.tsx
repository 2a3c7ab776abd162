import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { Listing } from '@/app/api/schema';
import { Avatar, Badge, Card, Column, Row, Text, Touchable } from '@/app/components/ui';
import { spacing } from '@/app/styles';
import { formatCount } from '@/app/utils/text';
import { FollowButton } from './FollowButton';
import { VerifiedName } from './VerifiedName';

const VISIBLE_BRAND_COUNT = 2;

export const ListingCard = memo(function ListingCard({
  listing,
}: {
  listing: Listing;
}): ReactElement {
  const navigation = useNavigation();
  const { id, name, city, logo, brands, followerCount } = listing;
  return (
    <Card gap="sm" style={{ paddingBottom: spacing.md }}>
      <Touchable onPress={() => navigation.navigate('BusinessProfile', { id })}>
        <Row gap="md">
          <Avatar name={name} image={logo} shape="square" size={52} />
          <Column fill>
            <VerifiedName name={name} numberOfLines={2} />
            <Text variant="small" color="textMuted">
              {city} · {formatCount(followerCount, 'follower')}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Row>
        <Row fill gap="xs">
          {brands.slice(0, VISIBLE_BRAND_COUNT).map((brand) => (
            <Badge key={brand} label={brand} />
          ))}
          {brands.length > VISIBLE_BRAND_COUNT && (
            <Column>
              <Badge label={`+${brands.length - VISIBLE_BRAND_COUNT}`} />
            </Column>
          )}
        </Row>
        <FollowButton listing={listing} />
      </Row>
    </Card>
  );
});
