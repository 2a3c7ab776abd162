import { toString as renderQrCode } from 'qrcode';
import type { PdfDocument } from '@/app/services/documents';
import type { WatchSummary } from '@/app/storage/watchCache';
import { formatCertificateCode } from '@/app/utils/certificateCode';
import { formatDate } from '@/app/utils/dates';
import { buildDocument, renderBanner, renderNote, renderTable } from './layout';
import { html } from './markup';

const TITLE = 'Lugmark certificate';

/** A printed status would go out of date, so the document has none. */
export async function buildCertificateDocument(
  watch: WatchSummary,
  certificate: NonNullable<WatchSummary['certificate']>,
): Promise<PdfDocument> {
  const qrCode = { source: await renderQrCode(certificate.url, { type: 'svg' }) };
  const details = renderTable({
    Serial: watch.serialMasked,
    Issued: formatDate(certificate.issuedAt),
    Code: formatCertificateCode(certificate.code),
  });
  return buildDocument(TITLE, [
    renderBanner(
      TITLE,
      html`<h2>${watch.brand}</h2>
        <h1>${watch.model}</h1>
        <div class="columns">
          ${details}
          <div class="qr-code">${qrCode}</div>
        </div>`,
    ),
    renderNote(
      'Scan for the live status',
      `This page doesn’t show whether the watch has been reported since it was printed. Scan the QR code or open ${certificate.url}, then compare the serial on the watch in the Lugmark app.`,
    ),
  ]);
}
