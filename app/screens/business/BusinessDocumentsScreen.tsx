import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Business } from '@/app/api/schema';
import { UploadCard } from '@/app/components/photos/UploadCard';
import { Button, Notice, QueryStateScreen, StackScreen, StepIndicator } from '@/app/components/ui';
import { APPLICATION_STEPS } from '@/app/content/businessStatus';
import { useDocumentUploads } from '@/app/hooks/business/useBusinessUploads';
import { useOwnBusiness, useSubmitApplication } from '@/app/hooks/business/useOwnBusiness';
import { useDiscardConfirmation } from '@/app/hooks/ui/useDiscardConfirmation';
import { closeFormSteps } from '@/app/navigation/closeFormSteps';

const TITLE = 'Business application';
const DOCUMENT_KINDS = ['identity', 'business'] as const;
const MAX_PHOTOS_PER_DOCUMENT = 3;

function DocumentsForm({
  business: { id, name, status, documents },
}: {
  business: Business;
}): ReactElement {
  const navigation = useNavigation();
  const uploads = useDocumentUploads(id);
  const submission = useSubmitApplication(id);
  const hasPendingUploads = uploads.pendingUploads.length > 0;
  const hasBothDocuments = DOCUMENT_KINDS.every((kind) =>
    documents.some((image) => image.kind === kind),
  );
  useDiscardConfirmation(hasPendingUploads);

  function leaveApplication(submittedBusiness: Business): void {
    const needsPayment = submittedBusiness.status === 'pending_payment';
    navigation.dispatch(
      closeFormSteps(
        needsPayment ? { purpose: 'listing', targetId: id, targetName: name } : undefined,
      ),
    );
  }

  const submitButton = (
    <Button
      label={status === 'rejected' ? 'Resubmit for review' : 'Submit and pay'}
      isDisabled={!hasBothDocuments || hasPendingUploads}
      isLoading={submission.isPending}
      onPress={() => submission.mutate(undefined, { onSuccess: leaveApplication })}
    />
  );
  return (
    <StackScreen
      title={TITLE}
      headerContent={<StepIndicator steps={APPLICATION_STEPS} currentStep="Documents" />}
      footer={submitButton}
    >
      {DOCUMENT_KINDS.map((kind) => (
        <UploadCard
          key={kind}
          kind={kind}
          images={documents}
          uploads={uploads}
          canAddPhoto={(photoCount) => photoCount < MAX_PHOTOS_PER_DOCUMENT}
        />
      ))}
      <Notice
        tone="accent"
        icon="lock-closed"
        message="We need both documents. Only you and our moderators can see them, and you can leave and finish later."
      />
    </StackScreen>
  );
}

export function BusinessDocumentsScreen(): ReactElement {
  const businessQuery = useOwnBusiness();
  return businessQuery.data ? (
    <DocumentsForm business={businessQuery.data} />
  ) : (
    <QueryStateScreen title={TITLE} query={businessQuery} />
  );
}
