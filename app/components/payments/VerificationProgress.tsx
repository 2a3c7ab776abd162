import type { ReactElement } from 'react';
import type { BusinessStatus, PaymentPurpose, WatchStatus } from '@/app/api/schema';
import { Notice, Timeline } from '@/app/components/ui';

const WORDING = {
  watch_registration: { evidence: 'proof', outcome: 'Certificate' },
  listing: { evidence: 'documents', outcome: 'Listed for 12 months' },
};

const STEP_INDEX_BY_STATUS: Partial<Record<WatchStatus | BusinessStatus, number>> = {
  draft: 0,
  applied: 0,
  pending_payment: 1,
};
const REVIEW_STEP_INDEX = 2;

interface VerificationProgressProps {
  purpose: PaymentPurpose;
  item: {
    status: WatchStatus | BusinessStatus;
    hasFailedPayment: boolean;
    rejectReason?: string | null;
  };
}

/** The steps of a watch or business that is not verified yet, with the reason for a rejection. */
export function VerificationProgress({
  purpose,
  item: { status, hasFailedPayment, rejectReason },
}: VerificationProgressProps): ReactElement {
  const { evidence, outcome } = WORDING[purpose];
  const isRejected = status === 'rejected';
  const steps = [
    {
      title: `Details and ${evidence}`,
      description: `Your details are saved. Add your ${evidence} and submit.`,
    },
    {
      title: 'Payment',
      description: hasFailedPayment
        ? 'The payment didn’t go through.'
        : 'The review starts once you’ve paid.',
    },
    {
      title: 'Review',
      description: isRejected
        ? 'Correct it and send it again. You won’t pay again.'
        : `A moderator is checking your ${evidence}. We’ll e-mail you.`,
    },
    { title: outcome },
  ];
  return (
    <>
      {rejectReason ? (
        <Notice tone="danger" title="Why it wasn’t approved" message={rejectReason} />
      ) : null}
      <Timeline
        steps={steps}
        currentIndex={STEP_INDEX_BY_STATUS[status] ?? REVIEW_STEP_INDEX}
        hasCurrentStepFailed={isRejected || (status === 'pending_payment' && hasFailedPayment)}
      />
    </>
  );
}
