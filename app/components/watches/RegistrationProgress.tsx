import type { ReactElement } from 'react';
import { VerificationProgress } from '@/app/components/payments/VerificationProgress';
import { Badge, Card, Column, Row, Text, TickRingInitials } from '@/app/components/ui';
import { WATCH_STATUS_BADGES } from '@/app/content/watchStatus';
import type { WatchSummary } from '@/app/storage/watchCache';
import { getWatchName } from '@/app/utils/watchName';

/** The state of a watch that has no certificate yet. */
export function RegistrationProgress({ watch }: { watch: WatchSummary }): ReactElement {
  return (
    <>
      <Card>
        <Row gap="md">
          <TickRingInitials name={watch.brand} size={56} />
          <Column fill gap="xs" align="flex-start">
            <Text variant="heading">{getWatchName(watch)}</Text>
            <Badge {...WATCH_STATUS_BADGES[watch.status]} />
          </Column>
        </Row>
      </Card>
      <VerificationProgress purpose="watch_registration" item={watch} />
    </>
  );
}
