import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Column,
  HorizontalScroll,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  SkeletonCards,
  Text,
  TextButton,
  Touchable,
} from '@/app/components/ui';
import { useDirectory } from '@/app/hooks/directory/useDirectory';
import { spacing } from '@/app/styles';
import { VerifiedName } from './VerifiedName';

const VISIBLE_BUSINESS_COUNT = 8;

function CarouselContent(): ReactElement {
  const navigation = useNavigation();
  const { items, isLoaded, error } = useDirectory();
  if (!isLoaded && !error) return <SkeletonCards cardCount={1} avatar="square" />;
  if (items.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="storefront-outline"
          title="Find a dealer you can trust"
          subtitle="Open the directory"
          onPress={() => navigation.navigate('Directory')}
        />
      </RowGroup>
    );
  }
  return (
    <HorizontalScroll>
      {items.slice(0, VISIBLE_BUSINESS_COUNT).map(({ id, name, city, logo }) => (
        <Touchable key={id} onPress={() => navigation.navigate('BusinessProfile', { id })}>
          <Card style={styles.card}>
            <Row gap="md">
              <Avatar name={name} image={logo} shape="square" size={44} />
              <Column style={styles.text}>
                <VerifiedName name={name} variant="body" numberOfLines={1} />
                <Text variant="small" color="textMuted" numberOfLines={1}>
                  {city}
                </Text>
              </Column>
            </Row>
          </Card>
        </Touchable>
      ))}
    </HorizontalScroll>
  );
}

export function BusinessCarousel(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title="Verified businesses"
        action={
          <TextButton
            label="See all"
            accessibilityLabel="See all verified businesses"
            onPress={() => navigation.navigate('Directory')}
          />
        }
      />
      <CarouselContent />
    </>
  );
}

// The scroll view would clip a shadow.
const styles = StyleSheet.create({
  card: { padding: spacing.md, boxShadow: [] },
  text: { maxWidth: 180 },
});
