import type { ReactElement } from 'react';
import { getErrorMessage, hasErrorCode } from '@/app/api/errors';
import {
  IconButton,
  Notice,
  QueryStateScreen,
  Row,
  SkeletonCards,
  StackScreen,
  TextButton,
} from '@/app/components/ui';
import { CertificateActions } from '@/app/components/watches/CertificateActions';
import { CertificateCard } from '@/app/components/watches/CertificateCard';
import { PrivateDetails } from '@/app/components/watches/PrivateDetails';
import { RegistrationProgress } from '@/app/components/watches/RegistrationProgress';
import { TheftFollowUp } from '@/app/components/watches/TheftFollowUp';
import { WatchMainAction } from '@/app/components/watches/WatchMainAction';
import { WatchStatusNotice } from '@/app/components/watches/WatchStatusNotice';
import { queryKeys } from '@/app/hooks/queryKeys';
import { useIsOnline } from '@/app/hooks/ui/useIsOnline';
import { useRefetchOnFocus } from '@/app/hooks/ui/useRefetchOnFocus';
import { useOfflineWatches, useWatch } from '@/app/hooks/watches/useWatches';
import { useWatchMenu } from '@/app/hooks/watches/useWatchMenu';
import type { ScreenProps } from '@/app/navigation/routes';
import type { WatchSummary } from '@/app/storage/watchCache';
import { getWatchName } from '@/app/utils/watchName';

function WatchMenuButton({ watch }: { watch: WatchSummary }): ReactElement {
  return (
    <IconButton icon="ellipsis-horizontal" label="More options" onPress={useWatchMenu(watch)} />
  );
}

export function WatchDetailScreen({ route: { params } }: ScreenProps<'WatchDetail'>): ReactElement {
  const isOnline = useIsOnline();
  const watchQuery = useWatch(params.id);
  useRefetchOnFocus(queryKeys.watch);
  const { data: liveWatch, error, refetch } = watchQuery;
  const offlineWatch = useOfflineWatches()?.watches.find(({ id }) => id === params.id);
  const watch = liveWatch ?? offlineWatch;
  if (!watch || hasErrorCode(error, 'not_found'))
    return <QueryStateScreen title="Watch" query={watchQuery} />;

  const { certificate } = watch;
  const hasMainAction = isOnline && watch.status !== 'pending_review';
  return (
    <StackScreen
      title={getWatchName(watch)}
      headerAction={isOnline && <WatchMenuButton watch={watch} />}
      onRefresh={refetch}
      footer={hasMainAction && <WatchMainAction watch={watch} />}
    >
      {liveWatch && <WatchStatusNotice watch={liveWatch} />}
      {liveWatch?.theftReport && <TheftFollowUp watch={liveWatch} />}
      {certificate ? (
        <>
          <CertificateCard watch={watch} certificate={certificate} />
          <CertificateActions watch={watch} certificate={certificate} />
        </>
      ) : (
        <RegistrationProgress watch={watch} />
      )}
      {liveWatch && <PrivateDetails watch={liveWatch} />}
      {!liveWatch && !error && <SkeletonCards cardCount={1} lineCount={1} />}
      {error && (
        <Notice
          tone="accent"
          icon="time"
          title="This is a saved copy"
          message={getErrorMessage(error)}
        >
          <Row>
            <TextButton label="Retry" icon="refresh" onPress={refetch} />
          </Row>
        </Notice>
      )}
      {!certificate && (
        <Notice
          tone="accent"
          title="Has it been stolen?"
          message="Only a verified watch can be flagged, so that nobody can flag someone else’s. Report the theft to the police now with the full serial, and flag it here once it’s verified."
        />
      )}
    </StackScreen>
  );
}
