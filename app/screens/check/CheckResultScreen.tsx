import { CommonActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { getErrorMessage, hasErrorCode } from '@/app/api/errors';
import type { CheckResult } from '@/app/api/schema';
import { ResultAdvice } from '@/app/components/check/ResultAdvice';
import { ResultHeader } from '@/app/components/check/ResultHeader';
import { SerialComparisonCard } from '@/app/components/check/SerialComparisonCard';
import { WatchRecordCard } from '@/app/components/check/WatchRecordCard';
import {
  Button,
  IconButton,
  Notice,
  QueryStateScreen,
  ScrollScreen,
  SectionHeader,
  StackScreen,
  StateMessage,
  Text,
} from '@/app/components/ui';
import { getResultNotices, RESULT_CONTENT } from '@/app/content/checkResults';
import { buildCheckRecord } from '@/app/documents/checkRecord';
import { useLiveCheck } from '@/app/hooks/check/useLiveCheck';
import { useReturnToCheck } from '@/app/hooks/check/useReturnToCheck';
import { useAnnouncement } from '@/app/hooks/ui/useAnnouncement';
import { usePdfMenu } from '@/app/hooks/ui/usePdfMenu';
import type { ScreenProps } from '@/app/navigation/routes';
import { formatCertificateCode } from '@/app/utils/certificateCode';
import { formatDateTime } from '@/app/utils/dates';

function ResultSubtitle({
  check: { result, query, checkedAt },
}: {
  check: CheckResult;
}): ReactElement {
  if (result !== 'no_record') return <>Live result · {formatDateTime(checkedAt)}</>;
  return (
    <>
      {query.brand ?? 'Certificate'} ·{' '}
      <Text variant="small" font="mono" color="headerText">
        {query.serialMasked ?? formatCertificateCode(query.code ?? '')}
      </Text>
    </>
  );
}

function describeResult(check: CheckResult): string {
  return [RESULT_CONTENT[check.result], ...getResultNotices(check)]
    .map(({ title }) => title)
    .join('. ');
}

export function CheckResultScreen({
  navigation,
  route,
}: ScreenProps<'CheckResult'> | ScreenProps<'Certificate'>): ReactElement {
  // The compared serial is state, not a route parameter, so that a seller's link cannot supply it.
  const [comparedSerial, setComparedSerial] = useState<string>();
  // The comparison card unmounts during every refetch.
  const [typedSerial, setTypedSerial] = useState('');
  const liveCheck = useLiveCheck(
    route.name === 'Certificate'
      ? { code: route.params.code, serial: comparedSerial }
      : route.params,
  );
  const returnToCheck = useReturnToCheck();
  const showPdfMenu = usePdfMenu();
  const check = liveCheck.data;
  useAnnouncement(check && describeResult(check));

  if (hasErrorCode(liveCheck.error, 'validation_failed')) {
    return (
      <StackScreen title="Check">
        <StateMessage
          icon="create-outline"
          title="We couldn’t check that"
          message={getErrorMessage(liveCheck.error)}
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </StackScreen>
    );
  }
  if (!check) {
    return (
      <QueryStateScreen
        title={liveCheck.error ? 'Check' : 'Checking…'}
        query={liveCheck}
        offlineMessage="A watch can be reported at any moment, so a result is only ever shown live."
      />
    );
  }

  const saveRecord = (): Promise<void> => showPdfMenu(buildCheckRecord(check));
  const { watch, certificate, theftReport } = check;
  const content = RESULT_CONTENT[check.result];
  const canCompareSerial = certificate && check.result !== 'stolen' && !check.isSerialMatch;
  return (
    <ScrollScreen
      isHeaderScrolling
      headerGradient={content.gradient}
      header={
        <ResultHeader
          content={content}
          subtitle={<ResultSubtitle check={check} />}
          action={<IconButton icon="share-outline" label="Share this check" onPress={saveRecord} />}
        />
      }
      footer={
        <Button
          label="Check another watch"
          variant="outline"
          onPress={() => returnToCheck('serial')}
        />
      }
    >
      {getResultNotices(check).map((notice) => (
        <Notice key={notice.title} {...notice} />
      ))}
      {check.brandSuggestions.map((brand) => (
        <Button
          key={brand}
          label={`Check as ${brand}`}
          onPress={() => navigation.dispatch(CommonActions.setParams({ brand }))}
        />
      ))}
      {watch && check.isSerialMatch === false && (
        <SectionHeader
          isCaption
          title={theftReport ? 'The stolen watch' : 'The watch on the certificate'}
        />
      )}
      {watch && (
        <WatchRecordCard
          watch={watch}
          theftReport={theftReport}
          certificate={check.isSerialMatch === false ? null : certificate}
        />
      )}
      {canCompareSerial && (
        <SerialComparisonCard
          title="Is it the same watch?"
          message="A certificate can be copied. Enter the serial engraved on the watch in front of you."
          initialSerial={typedSerial}
          onSerialChange={setTypedSerial}
          onCompare={setComparedSerial}
        />
      )}
      <ResultAdvice check={check} onSaveRecord={saveRecord} />
    </ScrollScreen>
  );
}
