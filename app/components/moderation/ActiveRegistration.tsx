import type { ReactElement } from 'react';
import type { Registration } from '@/app/api/schema';
import { Badge, Button, SectionHeader } from '@/app/components/ui';
import { WATCH_STATUS_BADGES } from '@/app/content/watchStatus';
import { useDecisionSheet } from '@/app/hooks/moderation/useDecisions';
import { RegistrationCard } from './RegistrationCard';

/** The registration that holds the serial of a disputed watch. */
export function ActiveRegistration({
  registration,
  onDecided,
}: {
  registration: Registration;
  onDecided: () => void;
}): ReactElement {
  const showDecisionSheet = useDecisionSheet(onDecided);
  const { id, status, isOwn } = registration;
  const isInReview = status === 'pending_review';
  return (
    <>
      <SectionHeader
        title="Active registration"
        action={<Badge {...WATCH_STATUS_BADGES[status]} />}
      />
      <RegistrationCard registration={registration} />
      {!isOwn && status !== 'stolen' && (
        <Button
          label={isInReview ? 'Reject the active registration' : 'Revoke the active registration'}
          variant="outline"
          onPress={() => showDecisionSheet(isInReview ? 'rejectWatch' : 'revokeRegistration', id)}
        />
      )}
    </>
  );
}
