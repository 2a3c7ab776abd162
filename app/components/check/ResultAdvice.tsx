import type { ReactElement } from 'react';
import type { CheckResult } from '@/app/api/schema';
import { Footnote, ListRow, Notice, RowGroup } from '@/app/components/ui';
import { RESULT_CONTENT } from '@/app/content/checkResults';
import { NoRecordSteps } from './NoRecordSteps';

/** What the result means and what to do next. */
export function ResultAdvice({
  check,
  onSaveRecord,
}: {
  check: CheckResult;
  onSaveRecord: () => void;
}): ReactElement {
  const { result, query } = check;
  const { advice } = RESULT_CONTENT[result];
  const saveRow = (
    <ListRow
      icon="document-text-outline"
      title="Save a record of this check"
      subtitle={
        result === 'stolen' ? 'A dated PDF to give to the police' : 'A dated PDF for your files'
      }
      onPress={onSaveRecord}
    />
  );

  if (result === 'no_record') {
    return (
      <>
        <Notice tone="warning" {...advice} />
        <NoRecordSteps query={query}>{saveRow}</NoRecordSteps>
      </>
    );
  }
  return (
    <>
      {result === 'stolen' ? (
        <Notice tone="danger" icon="hand-left" {...advice} />
      ) : (
        <Footnote>{advice.message}</Footnote>
      )}
      <RowGroup>{saveRow}</RowGroup>
    </>
  );
}
