import type { ReactElement } from 'react';
import type { CheckResult } from '@/app/api/schema';
import { Column, Row, Text, TickRingInitials } from '@/app/components/ui';
import { spacing } from '@/app/styles';
import { getWatchName } from '@/app/utils/watchName';

/** The first row of a card of watch details. */
export function WatchHeading({
  watch,
}: {
  watch: NonNullable<CheckResult['watch']>;
}): ReactElement {
  return (
    <Row gap="md" style={{ paddingVertical: spacing.md }}>
      <TickRingInitials name={watch.brand} />
      <Column fill>
        <Text variant="heading">{getWatchName(watch)}</Text>
        <Text font="mono" color="textMuted">
          {watch.serialMasked}
        </Text>
      </Column>
    </Row>
  );
}
