import type { Config } from '../../config.js';
import type { CheckResult } from '../check/schemas.js';
import { html } from './markup.js';
import {
  formatDate,
  renderAppLinks,
  renderDetails,
  renderNotice,
  renderPage,
} from './page-layout.js';

const RESULT_CONTENT = {
  registered: {
    heading: 'Registered, not reported',
    advice: renderNotice(
      'neutral',
      'Is it the same watch?',
      'A certificate can be copied. Compare the full serial on the watch in the app. This is not an authentication of the watch.',
    ),
  },
  stolen: {
    heading: 'Reported stolen',
    advice: renderNotice(
      'danger',
      'Don’t buy this watch',
      'Don’t confront the seller. Leave safely, then tell the police what you saw. Lugmark does not replace a police report.',
    ),
  },
  no_record: {
    heading: 'No record',
    advice: renderNotice(
      'warning',
      'This is not proof the watch is clean',
      'Check the serial engraved on the watch in the app before you pay.',
    ),
  },
};

const REVOKED_NOTICE = renderNotice(
  'warning',
  'This certificate is no longer valid',
  'It says nothing about who owns the watch today.',
);

const UNKNOWN_CODE_NOTICE = renderNotice(
  'warning',
  'We never issued this certificate code',
  'If the code is right, the certificate isn’t from Lugmark.',
);

export function renderCertificatePage(
  config: Config,
  code: string,
  { result, checkedAt, watch, certificate, theftReport }: CheckResult,
): string {
  const { heading, advice } = RESULT_CONTENT[result];
  const notice = certificate ? certificate.revoked && REVOKED_NOTICE : UNKNOWN_CODE_NOTICE;
  const details = renderDetails({
    Brand: watch?.brand,
    Model: watch?.model,
    Serial: watch?.serialMasked,
    Certificate: code,
    Issued: certificate && formatDate(certificate.issuedAt),
    'Stolen on': theftReport && formatDate(theftReport.stolenOn),
    Region: theftReport?.region,
  });
  return renderPage({
    variant: result,
    documentTitle: 'Lugmark certificate check',
    heading,
    subheading: `Live result · ${formatDate(checkedAt)}, ${checkedAt.slice(11, 16)} UTC`,
    body: html`${notice} ${details} ${advice} ${renderAppLinks(config, `c/${code}`)}`,
  });
}
