import type { CheckResult } from '@/app/api/schema';
import { getResultNotices, RESULT_CONTENT } from '@/app/content/checkResults';
import type { PdfDocument } from '@/app/services/documents';
import { formatCertificateCode } from '@/app/utils/certificateCode';
import { formatDate, formatDateTimeWithZone } from '@/app/utils/dates';
import { getWatchName } from '@/app/utils/watchName';
import { buildDocument, renderBanner, renderNote, renderTable } from './layout';
import { html } from './markup';

const TITLE = 'Lugmark check record';

export function buildCheckRecord(check: CheckResult): PdfDocument {
  const { query, watch, certificate, theftReport } = check;
  const { title, advice } = RESULT_CONTENT[check.result];
  const checkedAt = formatDateTimeWithZone(check.checkedAt);
  return buildDocument(TITLE, [
    renderNote(
      `This result held only at ${checkedAt}`,
      'A watch can be reported stolen at any moment. A seller’s copy of this record is no substitute for your own check, which is free in the Lugmark app.',
    ),
    renderBanner(
      TITLE,
      html`<h1>${title}</h1>
        <p>Checked ${checkedAt}</p>`,
    ),
    ...getResultNotices(check).map((notice) => renderNote(notice.title, notice.message)),
    renderTable({
      'Brand checked': query.brand,
      'Serial checked': query.serialMasked,
      'Certificate checked': query.code && formatCertificateCode(query.code),
      'Certificate issued': certificate && formatDate(certificate.issuedAt),
      'Watch on record': watch && `${getWatchName(watch)}, ${watch.serialMasked}`,
      'Stolen on': theftReport && formatDate(theftReport.stolenOn),
      Region: theftReport?.region,
      Reported: theftReport && formatDate(theftReport.reportedAt),
    }),
    renderNote(advice.title, advice.message),
  ]);
}
