import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { Listing } from '@/app/api/schema';
import { Avatar, Badge, Card, Column, Row, Text, Touchable } from '@/app/components/ui';
import { spacing } from '@/app/styles';
import { formatCount } from '@/app/utils/text';
import { FollowButton } from './FollowButton';
import { VerifiedName } from './VerifiedName';

/** About as many characters as two badges can show beside the Follow button. */
const MAX_BADGE_TEXT_LENGTH = 21;

export const ListingCard = memo(function ListingCard({
  listing,
}: {
  listing: Listing;
}): ReactElement {
  const navigation = useNavigation();
  const { id, name, city, logo, brands, followerCount } = listing;
  const visibleBrandCount = brands.slice(0, 2).join('').length > MAX_BADGE_TEXT_LENGTH ? 1 : 2;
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
          {brands.slice(0, visibleBrandCount).map((brand) => (
            <Badge key={brand} label={brand} />
          ))}
          {brands.length > visibleBrandCount && (
            <Column>
              <Badge label={`+${brands.length - visibleBrandCount}`} />
            </Column>
          )}
        </Row>
        <FollowButton listing={listing} />
      </Row>
    </Card>
  );
});
