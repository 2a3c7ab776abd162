import type { ReactElement } from 'react';
import { getErrorMessage } from '@/app/api/errors';
import { ProductBenefits } from '@/app/components/payments/ProductBenefits';
import {
  Button,
  Column,
  EngravedCard,
  Footnote,
  FormError,
  Notice,
  QueryStateScreen,
  StackScreen,
  StateMessage,
  Text,
} from '@/app/components/ui';
import { PRODUCTS } from '@/app/content/products';
import { usePayment } from '@/app/hooks/payments/usePayment';
import { useIsOnline } from '@/app/hooks/ui/useIsOnline';
import type { ScreenProps } from '@/app/navigation/routes';
import { useServices } from '@/app/providers/ServicesProvider';

const SUCCESS_MESSAGES = {
  watch_registration: {
    title: 'Pending verification',
    message:
      'Payment received. We’ll review your proof and e-mail you when the certificate is ready.',
  },
  listing: {
    title: 'Under review',
    message:
      'Payment received. We’ll review your documents and e-mail you. Your 12 months start on approval.',
  },
  renewal: {
    title: 'Listing renewed',
    message: 'Payment received. We’ve added 12 months to your listing.',
  },
};

export function PaymentScreen({ navigation, route }: ScreenProps<'Payment'>): ReactElement {
  const { purpose, targetId, targetName, isRenewal } = route.params;
  const { product, hasPendingReceipt, payForTarget, isPaying, isPaid, error } = usePayment(
    purpose,
    targetId,
  );
  const isOnline = useIsOnline();
  const { supportEmail } = useServices().config;

  if (isPaid) {
    return (
      <StackScreen
        title="Payment"
        isModal
        footer={<Button label="Done" onPress={navigation.goBack} />}
      >
        <StateMessage
          icon="checkmark"
          tone="success"
          {...SUCCESS_MESSAGES[isRenewal ? 'renewal' : purpose]}
        />
      </StackScreen>
    );
  }
  if (product.data === undefined && !hasPendingReceipt)
    return <QueryStateScreen title="Payment" query={product} />;
  if (product.data === null && !hasPendingReceipt) {
    return (
      <StackScreen title="Payment">
        <StateMessage
          icon="card-outline"
          title="Purchases are unavailable"
          message="Lugmark can’t take payments on this phone right now. Everything you entered is saved, so you can pay later."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </StackScreen>
    );
  }

  const footer = (
    <>
      <FormError message={error ? getErrorMessage(error) : undefined} />
      <Button
        label={error || hasPendingReceipt ? 'Retry' : `Pay ${product.data?.price}`}
        isLoading={isPaying}
        isDisabled={!isOnline}
        onPress={payForTarget}
      />
    </>
  );
  return (
    <StackScreen title="Payment" footer={footer}>
      {hasPendingReceipt && (
        <Notice
          tone="accent"
          title="You’ve already paid"
          message={`We still have to confirm it. Retry sends your receipt and won’t charge you again. If it keeps failing, write to ${supportEmail}.`}
        />
      )}
      <EngravedCard label={PRODUCTS[purpose].name}>
        <Text variant="heading" color="headerText">
          {targetName}
        </Text>
        <Column>
          <Text variant="display" font="semibold" color="accent">
            {product.data?.price}
          </Text>
          <Text variant="small" color="headerTextMuted">
            {PRODUCTS[purpose].term}
          </Text>
        </Column>
      </EngravedCard>
      <ProductBenefits purpose={purpose} />
      <Footnote>You pay through your phone’s app store. Lugmark never sees your card.</Footnote>
    </StackScreen>
  );
}
