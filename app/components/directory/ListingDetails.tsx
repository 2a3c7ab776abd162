import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import type { Listing } from '@/app/api/schema';
import {
  Badge,
  Card,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Text,
  TextButton,
  showErrorToast,
} from '@/app/components/ui';
import { spacing } from '@/app/styles';
import { formatMonth } from '@/app/utils/dates';

export function ListingDetails({ listing }: { listing: Listing }): ReactElement {
  const navigation = useNavigation();
  const { description, brands, website, websiteLabel, verifiedAt } = listing;
  const verificationProps = {
    subtitle: `Verified ${formatMonth(verifiedAt)}`,
    trailing: <Icon name="checkmark" size={22} color="success" />,
    onPress: (): void => navigation.navigate('VerificationGuide'),
  };
  return (
    <>
      <Card gap="md" style={website !== null && { paddingBottom: spacing.sm }}>
        <Text color={description ? 'text' : 'textMuted'}>
          {description || 'This business hasn’t added a description yet.'}
        </Text>
        <Row wrap gap="xs" justify="space-between">
          <Row wrap gap="xs" style={{ flexShrink: 1 }}>
            {brands.map((brand) => (
              <Badge key={brand} label={brand} />
            ))}
          </Row>
          {website !== null && (
            <TextButton
              icon="globe-outline"
              label={websiteLabel ?? website}
              onPress={() => openURL(website).catch(showErrorToast)}
            />
          )}
        </Row>
      </Card>
      <RowGroup>
        <ListRow icon="business-outline" title="Business documents" {...verificationProps} />
        <ListRow icon="id-card-outline" title="Owner’s identity" {...verificationProps} />
      </RowGroup>
    </>
  );
}
