import type { ReactElement } from 'react';
import { SerialComparisonCard } from '@/app/components/check/SerialComparisonCard';
import { Notice } from '@/app/components/ui';
import { useProofSerialComparison } from '@/app/hooks/moderation/useProofSerialComparison';
import { useAnnouncement } from '@/app/hooks/ui/useAnnouncement';

export function ProofSerialComparison({ watchId }: { watchId: string }): ReactElement {
  const { data, variables: comparedSerial, mutateAsync } = useProofSerialComparison(watchId);
  const title = data && (data.isMatch ? 'Match' : 'Mismatch');
  useAnnouncement(title);
  return (
    <SerialComparisonCard
      title="Compare the serial"
      message="Type the serial that you read on the proof. The registered one stays hidden."
      onCompare={mutateAsync}
    >
      {data && (
        <Notice
          tone={data.isMatch ? 'success' : 'danger'}
          title={title}
          message={`${comparedSerial} ${data.isMatch ? 'is' : 'isn’t'} the serial that the owner entered.`}
        />
      )}
    </SerialComparisonCard>
  );
}
