import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Watch } from '@/app/api/schema';
import { ImageGallery } from '@/app/components/photos/ImageGallery';
import {
  Button,
  DetailRow,
  Footnote,
  Notice,
  QueryStateScreen,
  RowGroup,
  StackScreen,
  StepIndicator,
} from '@/app/components/ui';
import { REGISTRATION_STEPS } from '@/app/content/watchStatus';
import { useSerialConflict } from '@/app/hooks/watches/useSerialConflict';
import { useWatch } from '@/app/hooks/watches/useWatches';
import { useSubmitWatch } from '@/app/hooks/watches/useWatchMutations';
import { closeFormSteps } from '@/app/navigation/closeFormSteps';
import type { ScreenProps } from '@/app/navigation/routes';
import { getWatchPaymentParams } from '@/app/navigation/watchPayment';

const TITLE = 'Review and submit';

const CONFLICT_NOTICES = {
  registered: {
    tone: 'warning',
    title: 'This serial is already registered',
    message:
      'If you bought the watch, ask the seller to delete it from their account before you pay. Otherwise your registration goes to review as disputed.',
  },
  stolen: {
    tone: 'danger',
    title: 'This serial is reported stolen',
    message:
      'It can’t be verified while that report is open, even if you pay. Read the serial again, and contact the police if it’s right.',
  },
  unchecked: {
    tone: 'warning',
    title: 'We couldn’t check this serial',
    message:
      'If it’s already registered or reported stolen, your registration goes to review as disputed.',
  },
} as const;

function SubmissionSummary({ watch }: { watch: Watch }): ReactElement {
  const navigation = useNavigation();
  const conflictCheck = useSerialConflict(watch);
  const submission = useSubmitWatch(watch.id);
  const conflict = conflictCheck.isError ? 'unchecked' : conflictCheck.data?.result;

  function leaveForm(submittedWatch: Watch): void {
    const needsPayment = submittedWatch.status === 'pending_payment';
    navigation.dispatch(
      closeFormSteps(needsPayment ? getWatchPaymentParams(submittedWatch) : undefined),
    );
  }

  const submitButton = (
    <Button
      label={watch.status === 'rejected' ? 'Resubmit for review' : 'Submit and pay'}
      isLoading={conflictCheck.isPending || submission.isPending}
      onPress={() => submission.mutate(undefined, { onSuccess: leaveForm })}
    />
  );
  return (
    <StackScreen
      title={TITLE}
      headerContent={<StepIndicator steps={REGISTRATION_STEPS} currentStep="Review" />}
      footer={submitButton}
    >
      {conflict && conflict !== 'no_record' && <Notice {...CONFLICT_NOTICES[conflict]} />}
      <RowGroup>
        <DetailRow label="Brand" value={watch.brand} />
        <DetailRow label="Model" value={watch.model} />
        <DetailRow label="Serial" value={watch.serial} isMonospace />
        {watch.referenceNo !== null && <DetailRow label="Reference" value={watch.referenceNo} />}
        {watch.year !== null && <DetailRow label="Year" value={String(watch.year)} />}
        <ImageGallery images={watch.proofs} />
      </RowGroup>
      <Footnote>
        Compare the serial with the watch once more. You can’t edit it after you submit.
      </Footnote>
    </StackScreen>
  );
}

export function WatchSubmissionScreen({ route }: ScreenProps<'WatchSubmission'>): ReactElement {
  const watchQuery = useWatch(route.params.id);
  return watchQuery.data ? (
    <SubmissionSummary watch={watchQuery.data} />
  ) : (
    <QueryStateScreen title={TITLE} query={watchQuery} />
  );
}
