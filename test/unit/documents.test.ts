import { buildCertificateDocument } from '@/app/documents/certificate';
import { buildCheckRecord } from '@/app/documents/checkRecord';
import { buildTheftRecord } from '@/app/documents/theftRecord';
import type { PdfDocument } from '@/app/services/documents';
import {
  buildCertificateResult,
  buildNoRecordResult,
  buildStolenWatch,
  buildVerifiedWatch,
  CERTIFICATE,
  MASKED_SERIAL,
  SERIAL,
} from '../support/factories';

function getBodyText({ html }: PdfDocument): string {
  return html
    .slice(html.indexOf('<body'))
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();
}

describe('text that a user typed is escaped', () => {
  const brand = '<img src=x onerror="run()">';

  test.each([
    ['certificate', () => buildCertificateDocument(buildVerifiedWatch({ brand }), CERTIFICATE)],
    ['theft record', () => buildTheftRecord(buildStolenWatch({ brand, referenceNo: brand }))],
    [
      'check record',
      () =>
        buildCheckRecord(
          buildNoRecordResult({
            query: { brand, serialMasked: MASKED_SERIAL, code: null },
            isBrandUnlisted: true,
          }),
        ),
    ],
  ])('on the %s', async (_name, buildDocument) => {
    const { html } = await buildDocument();

    expect(html).toContain('&lt;img src=x onerror=&quot;run()&quot;&gt;');
    expect(html).not.toContain(brand);
  });
});

describe('the certificate', () => {
  test('shows the masked serial only', async () => {
    const { html } = await buildCertificateDocument(buildVerifiedWatch(), CERTIFICATE);

    expect(html).toContain(MASKED_SERIAL);
    expect(html).not.toContain(SERIAL);
  });

  test('has no owner and no status', async () => {
    const certificate = await buildCertificateDocument(buildVerifiedWatch(), CERTIFICATE);

    expect(getBodyText(certificate)).not.toMatch(/owner|verified|registered|stolen/i);
  });

  test('is the same for a verified and a stolen watch', async () => {
    expect(await buildCertificateDocument(buildStolenWatch(), CERTIFICATE)).toEqual(
      await buildCertificateDocument(buildVerifiedWatch(), CERTIFICATE),
    );
  });

  test('gives the address of the live status', async () => {
    const certificate = await buildCertificateDocument(buildVerifiedWatch(), CERTIFICATE);

    expect(getBodyText(certificate)).toContain(CERTIFICATE.url);
  });
});

describe('the check record', () => {
  test('says first that the result held only at that moment', () => {
    expect(getBodyText(buildCheckRecord(buildNoRecordResult()))).toMatch(
      /^This result held only at 1 Jun 2026/,
    );
  });

  test('repeats the warning of a serial mismatch', () => {
    const check = buildCertificateResult({ result: 'no_record', isSerialMatch: false });

    expect(getBodyText(buildCheckRecord(check))).toContain(
      'This certificate is for a different watch',
    );
  });
});

test('the theft record gives the police the full serial and their reference', () => {
  const text = getBodyText(buildTheftRecord(buildStolenWatch()));

  expect(text).toContain(`Full serial ${SERIAL}`);
  expect(text).toContain('Police reference CAD-4471');
});
