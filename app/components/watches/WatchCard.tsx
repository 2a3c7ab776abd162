import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Card,
  Column,
  Divider,
  Icon,
  Row,
  Text,
  TickRingInitials,
  Touchable,
} from '@/app/components/ui';
import { WATCH_STATUS_BADGES } from '@/app/content/watchStatus';
import { getWatchPaymentParams } from '@/app/navigation/watchPayment';
import type { WatchSummary } from '@/app/storage/watchCache';
import { spacing } from '@/app/styles';
import { formatCertificateCode } from '@/app/utils/certificateCode';
import { formatDate } from '@/app/utils/dates';

function describeNextStep({ status, hasFailedPayment, theftReport }: WatchSummary): string {
  if (theftReport) return `On the public ledger since ${formatDate(theftReport.reportedAt)}`;
  switch (status) {
    case 'draft':
      return 'Finish registering it';
    case 'pending_payment':
      return hasFailedPayment ? 'The payment didn’t go through' : 'Pay to start the review';
    case 'pending_review':
      return 'We’re reviewing your proof';
    case 'rejected':
      return 'See why, and correct it for free';
    case 'recovered':
      return 'Confirm that it’s back with you';
    default:
      return 'Certificate ';
  }
}

export const WatchCard = memo(function WatchCard({
  watch,
  isReadOnly,
}: {
  watch: WatchSummary;
  isReadOnly: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { id, brand, model, status, certificate } = watch;

  function openDetail(): void {
    navigation.navigate('WatchDetail', { id });
  }

  const nextStep = (
    <Text variant="small" color="textMuted">
      {describeNextStep(watch)}
      {status === 'verified' && certificate && (
        <Text variant="small" font="mono" color="textMuted">
          {formatCertificateCode(certificate.code)}
        </Text>
      )}
    </Text>
  );
  return (
    <Card style={styles.card}>
      <Touchable onPress={openDetail} style={styles.heading}>
        <Row gap="md">
          <TickRingInitials name={brand} />
          <Column fill>
            <Row justify="space-between">
              <Text variant="small" color="textMuted" numberOfLines={1}>
                {brand}
              </Text>
              <Column>
                <Badge {...WATCH_STATUS_BADGES[status]} />
              </Column>
            </Row>
            <Text variant="heading" numberOfLines={2}>
              {model}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Divider />
      {status === 'pending_payment' && !isReadOnly ? (
        <Row justify="space-between" style={styles.paymentRow}>
          {nextStep}
          <Button
            label={watch.hasFailedPayment ? 'Retry' : 'Pay'}
            size="small"
            onPress={() => navigation.navigate('Payment', getWatchPaymentParams(watch))}
          />
        </Row>
      ) : (
        <Touchable onPress={openDetail}>
          <Row justify="space-between">
            {nextStep}
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </Row>
        </Touchable>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  heading: { paddingBottom: spacing.md },
  paymentRow: { paddingVertical: spacing.sm },
});
