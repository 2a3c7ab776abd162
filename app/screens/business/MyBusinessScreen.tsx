import type { ReactElement } from 'react';
import type { Business } from '@/app/api/schema';
import { BusinessSummaryCard } from '@/app/components/business/BusinessSummaryCard';
import { ListingActions } from '@/app/components/business/ListingActions';
import { ProductBenefits } from '@/app/components/payments/ProductBenefits';
import { VerificationProgress } from '@/app/components/payments/VerificationProgress';
import {
  Button,
  EngravedCard,
  Footnote,
  QueryStateScreen,
  StackScreen,
  Text,
  type ButtonProps,
} from '@/app/components/ui';
import { useOwnBusiness } from '@/app/hooks/business/useOwnBusiness';
import type { ScreenProps } from '@/app/navigation/routes';

export function MyBusinessScreen({ navigation }: ScreenProps<'MyBusiness'>): ReactElement {
  const businessQuery = useOwnBusiness();
  const business = businessQuery.data;

  function openApplication(): void {
    navigation.navigate('BusinessApplication');
  }

  function getMainAction({ id, name, status, hasFailedPayment }: Business): ButtonProps | null {
    function openPayment(): void {
      navigation.navigate('Payment', {
        purpose: 'listing',
        targetId: id,
        targetName: name,
        isRenewal: status !== 'pending_payment',
      });
    }
    switch (status) {
      case 'applied':
        return { label: 'Continue application', onPress: openApplication };
      case 'pending_payment':
        return { label: hasFailedPayment ? 'Retry' : 'Continue to payment', onPress: openPayment };
      case 'under_review':
        return null;
      case 'rejected':
        return { label: 'Correct and resubmit', onPress: openApplication };
      case 'verified':
        return { label: 'Renew for 12 months', variant: 'outline', onPress: openPayment };
      case 'lapsed':
        return { label: 'Renew for 12 months', onPress: openPayment };
    }
  }

  if (business === undefined) return <QueryStateScreen title="My business" query={businessQuery} />;
  if (business === null) {
    return (
      <StackScreen
        title="List your business"
        footer={<Button label="Start application" onPress={openApplication} />}
      >
        <EngravedCard label="For dealers">
          <Text variant="title" color="headerText">
            Be the dealer that careful buyers find.
          </Text>
        </EngravedCard>
        <ProductBenefits purpose="listing" />
        <Footnote>
          You’ll need the owner’s photo ID and an official business document. The listing is paid,
          and you see the price before you pay.
        </Footnote>
      </StackScreen>
    );
  }

  const mainAction = getMainAction(business);
  const isApproved = business.status === 'verified' || business.status === 'lapsed';
  return (
    <StackScreen
      title="My business"
      onRefresh={businessQuery.refetch}
      footer={mainAction && <Button {...mainAction} />}
    >
      <BusinessSummaryCard business={business} />
      {isApproved ? (
        <ListingActions business={business} />
      ) : (
        <VerificationProgress purpose="listing" item={business} />
      )}
    </StackScreen>
  );
}
