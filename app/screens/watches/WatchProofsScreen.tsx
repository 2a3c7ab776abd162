import type { ReactElement } from 'react';
import { UploadCard } from '@/app/components/photos/UploadCard';
import {
  Button,
  Notice,
  QueryStateScreen,
  SectionHeader,
  showToast,
  StackScreen,
  StepIndicator,
} from '@/app/components/ui';
import { REGISTRATION_STEPS } from '@/app/content/watchStatus';
import { useDiscardConfirmation } from '@/app/hooks/ui/useDiscardConfirmation';
import { useProofUploads } from '@/app/hooks/watches/useProofUploads';
import { useWatch } from '@/app/hooks/watches/useWatches';
import { closeFormSteps } from '@/app/navigation/closeFormSteps';
import type { ScreenProps } from '@/app/navigation/routes';

const TITLE = 'Proof of ownership';
const PROOF_KINDS = ['receipt', 'papers', 'photo'] as const;
const MAX_PROOF_COUNT = 5;

export function WatchProofsScreen({
  navigation,
  route: { params },
}: ScreenProps<'WatchProofs'>): ReactElement {
  const watchQuery = useWatch(params.id);
  const uploads = useProofUploads(params.id);
  const pendingCount = uploads.pendingUploads.length;
  useDiscardConfirmation(pendingCount > 0);
  if (!watchQuery.data) return <QueryStateScreen title={TITLE} query={watchQuery} />;

  function saveDraft(): void {
    showToast('Saved. Finish it any time from My Watches.');
    navigation.dispatch(closeFormSteps());
  }

  const { proofs } = watchQuery.data;
  const footer = (
    <>
      <Button
        label="Continue"
        isDisabled={proofs.length === 0 || pendingCount > 0}
        onPress={() => navigation.navigate('WatchSubmission', params)}
      />
      <Button
        label="Save as draft"
        variant="plain"
        size="medium"
        isDisabled={pendingCount > 0}
        onPress={saveDraft}
      />
    </>
  );
  return (
    <StackScreen
      title={TITLE}
      headerContent={<StepIndicator steps={REGISTRATION_STEPS} currentStep="Proof" />}
      footer={footer}
    >
      <SectionHeader
        isCaption
        title={`Add 1 to ${MAX_PROOF_COUNT} photos. At least one should show the serial.`}
      />
      {PROOF_KINDS.map((kind) => (
        <UploadCard
          key={kind}
          kind={kind}
          images={proofs}
          uploads={uploads}
          canAddPhoto={() => proofs.length + pendingCount < MAX_PROOF_COUNT}
        />
      ))}
      <Notice
        tone="accent"
        icon="lock-closed"
        message="Only you and our moderators can see these. We remove location data from every photo."
      />
    </StackScreen>
  );
}
