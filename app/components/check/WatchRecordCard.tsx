import type { ReactElement } from 'react';
import type { CheckResult } from '@/app/api/schema';
import { DetailRow, RowGroup } from '@/app/components/ui';
import { formatCertificateCode } from '@/app/utils/certificateCode';
import { formatDate } from '@/app/utils/dates';
import { WatchHeading } from './WatchHeading';

interface WatchRecordCardProps extends Pick<CheckResult, 'certificate' | 'theftReport'> {
  watch: NonNullable<CheckResult['watch']>;
}

/** The public record of a watch, on a check result and on a ledger entry. */
export function WatchRecordCard({
  watch,
  certificate,
  theftReport,
}: WatchRecordCardProps): ReactElement {
  return (
    <RowGroup>
      <WatchHeading watch={watch} />
      {theftReport && <DetailRow label="Stolen on" value={formatDate(theftReport.stolenOn)} />}
      {theftReport && <DetailRow label="Region" value={theftReport.region} />}
      {theftReport && <DetailRow label="Reported" value={formatDate(theftReport.reportedAt)} />}
      {certificate && (
        <DetailRow
          label="Certificate"
          value={formatCertificateCode(certificate.code)}
          isMonospace
        />
      )}
      {certificate && <DetailRow label="Issued" value={formatDate(certificate.issuedAt)} />}
    </RowGroup>
  );
}
