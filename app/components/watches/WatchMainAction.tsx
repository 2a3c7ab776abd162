import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, useConfirmation } from '@/app/components/ui';
import { useConfirmRecovery, useMarkRecovered } from '@/app/hooks/watches/useWatchMutations';
import { getWatchPaymentParams } from '@/app/navigation/watchPayment';
import { useOverlay } from '@/app/providers/OverlayProvider';
import type { WatchSummary } from '@/app/storage/watchCache';
import { ReportStolenSheet } from './ReportStolenSheet';

/** The one action that moves a watch on from its status. */
export function WatchMainAction({ watch }: { watch: WatchSummary }): ReactElement | null {
  const { id } = watch;
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const askConfirmation = useConfirmation();
  const recovery = useMarkRecovered(id);
  const recoveryConfirmation = useConfirmRecovery(id);

  async function startTheftReport(): Promise<void> {
    const isReported = await showOverlay<true>((closeOverlay) => (
      <ReportStolenSheet watchId={id} onClose={closeOverlay} />
    ));
    if (isReported) navigation.navigate('TheftAdvice', { id });
  }

  async function startRecovery(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Is the watch back with you?',
      message:
        'It comes off the ledger, and checks no longer show it as stolen. Tell the police and your insurer too.',
      confirmLabel: 'Mark recovered',
    });
    if (isConfirmed) recovery.mutate();
  }

  switch (watch.status) {
    case 'draft':
      return (
        <Button
          label="Continue registration"
          onPress={() => navigation.navigate('WatchForm', { id })}
        />
      );
    case 'rejected':
      return (
        <Button
          label="Correct and resubmit"
          onPress={() => navigation.navigate('WatchForm', { id })}
        />
      );
    case 'pending_payment':
      return (
        <Button
          label={watch.hasFailedPayment ? 'Retry' : 'Continue to payment'}
          onPress={() => navigation.navigate('Payment', getWatchPaymentParams(watch))}
        />
      );
    case 'pending_review':
      return null;
    case 'verified':
      return (
        <Button label="Report stolen" icon="warning" variant="danger" onPress={startTheftReport} />
      );
    case 'stolen':
      return (
        <Button
          label="Mark recovered"
          variant="outline"
          isLoading={recovery.isPending}
          onPress={startRecovery}
        />
      );
    case 'recovered':
      return (
        <>
          <Button
            label="Confirm recovery"
            isLoading={recoveryConfirmation.isPending}
            onPress={recoveryConfirmation.mutate}
          />
          <Button
            label="Report stolen again"
            variant="plain"
            size="medium"
            onPress={startTheftReport}
          />
        </>
      );
  }
}
