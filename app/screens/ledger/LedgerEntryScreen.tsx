import type { ReactElement } from 'react';
import { ResultHeader } from '@/app/components/check/ResultHeader';
import { WatchRecordCard } from '@/app/components/check/WatchRecordCard';
import { ListRow, Notice, QueryStateScreen, RowGroup, ScrollScreen } from '@/app/components/ui';
import { RESULT_CONTENT } from '@/app/content/checkResults';
import { useReturnToCheck } from '@/app/hooks/check/useReturnToCheck';
import { useLedgerEntry } from '@/app/hooks/ledger/useLedger';
import { useDecisionSheet } from '@/app/hooks/moderation/useDecisions';
import type { ScreenProps } from '@/app/navigation/routes';
import { useSession } from '@/app/providers/SessionProvider';
import { formatDateTime } from '@/app/utils/dates';

export function LedgerEntryScreen({
  navigation,
  route: { params },
}: ScreenProps<'LedgerEntry'>): ReactElement {
  const entryQuery = useLedgerEntry(params.id);
  const isModerator = useSession().user?.role === 'moderator';
  const returnToCheck = useReturnToCheck();
  const showDecisionSheet = useDecisionSheet(navigation.goBack);
  const entry = entryQuery.data;
  if (!entry)
    return (
      <QueryStateScreen
        title="Theft report"
        query={entryQuery}
        notFoundMessage="This report has been closed. Run a check to see the watch’s current status."
      />
    );

  return (
    <ScrollScreen
      isHeaderScrolling
      headerGradient="stolen"
      header={
        <ResultHeader
          content={RESULT_CONTENT.stolen}
          subtitle={`On the ledger since ${formatDateTime(entry.reportedAt)}`}
        />
      }
    >
      <WatchRecordCard watch={entry} theftReport={entry} certificate={null} />
      <Notice
        tone="danger"
        icon="hand-left"
        title="Been offered this watch?"
        message={RESULT_CONTENT.stolen.advice.message}
      />
      <RowGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title="Check the full serial"
          subtitle="Masked serials aren’t unique"
          onPress={() => returnToCheck('serial')}
        />
        {isModerator && (
          <ListRow
            icon="close-circle-outline"
            tone="danger"
            title="Close this report"
            subtitle="Moderators only: false or ownerless reports"
            onPress={() => showDecisionSheet('closeTheftReport', entry.id)}
          />
        )}
      </RowGroup>
    </ScrollScreen>
  );
}
