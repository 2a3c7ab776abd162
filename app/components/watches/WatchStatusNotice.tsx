import type { ReactElement } from 'react';
import type { Watch } from '@/app/api/schema';
import { Notice } from '@/app/components/ui';
import { formatDate } from '@/app/utils/dates';

export function WatchStatusNotice({
  watch: { status, theftReport, isDisputed },
}: {
  watch: Watch;
}): ReactElement | null {
  if (theftReport) {
    return (
      <Notice
        tone="danger"
        title="On the public ledger"
        message={`Stolen on ${formatDate(theftReport.stolenOn)} in ${theftReport.region}. Every check shows it as stolen.`}
      />
    );
  }
  if (status === 'recovered') {
    return (
      <Notice
        tone="success"
        title="The theft report is closed"
        message="Confirm the recovery to return this watch to verified."
      />
    );
  }
  if (isDisputed) {
    return (
      <Notice
        tone="warning"
        title="This serial is disputed"
        message="It’s already registered or reported stolen. A moderator will compare the proof, so the review can take longer."
      />
    );
  }
  return null;
}
