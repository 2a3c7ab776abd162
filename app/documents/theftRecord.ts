import type { Watch } from '@/app/api/schema';
import type { PdfDocument } from '@/app/services/documents';
import { formatCertificateCode } from '@/app/utils/certificateCode';
import { formatDate, formatDateTimeWithZone } from '@/app/utils/dates';
import { buildDocument, renderBanner, renderNote, renderTable } from './layout';
import { html } from './markup';

const TITLE = 'Lugmark theft record';

export function buildTheftRecord({
  brand,
  model,
  serial,
  referenceNo,
  year,
  certificate,
  theftReport,
}: Watch): PdfDocument {
  return buildDocument(TITLE, [
    renderBanner(
      TITLE,
      html`<h2>${brand}</h2>
        <h1>${model}</h1>`,
    ),
    renderNote(
      'For the police and your insurer only',
      'This record shows the full serial, so don’t post it or give it to anyone else.',
    ),
    renderTable({
      'Full serial': serial,
      Reference: referenceNo,
      Year: year?.toString(),
      'Stolen on': theftReport && formatDate(theftReport.stolenOn),
      Region: theftReport?.region,
      'Police reference': theftReport?.policeRef,
      'Reported to Lugmark': theftReport && formatDateTimeWithZone(theftReport.reportedAt),
      'Ownership verified': certificate && formatDate(certificate.issuedAt),
      Certificate: certificate && formatCertificateCode(certificate.code),
      'Live status': certificate?.url,
    }),
  ]);
}
