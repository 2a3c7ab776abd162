import { certificateCheckSchema } from '@/app/schemas/check';
import { formatCertificateCode, parseScannedCode } from '@/app/utils/certificateCode';
import { API_URL, CERTIFICATE_CODE, CERTIFICATE_URL } from '../support/factories';

describe('an entered code', () => {
  test.each([
    'k7mq4xh9td',
    ' K7MQ4 XH9TD ',
    'K7MQ4–XH9TD',
    `${CERTIFICATE_URL}?source=mail`,
    `Check it on Lugmark: ${CERTIFICATE_URL}`,
  ])('is read from "%s"', (code) => {
    expect(certificateCheckSchema.parse({ code })).toEqual({ code: CERTIFICATE_CODE });
  });

  test.each([
    ['', 'Enter the certificate code.'],
    ['K7MQ4XH9T', 'A certificate code has 10 letters and digits.'],
    ['K7MQ4XH9T0', 'A certificate code never contains “0”. Read it again.'],
  ])('"%s" is refused with "%s"', (code, expectedMessage) => {
    expect(certificateCheckSchema.safeParse({ code }).error?.issues[0]?.message).toBe(
      expectedMessage,
    );
  });
});

describe('a scanned code', () => {
  test.each([
    CERTIFICATE_CODE,
    CERTIFICATE_URL,
    CERTIFICATE_URL.toUpperCase(),
    `lugmark://c/${CERTIFICATE_CODE}`,
  ])('is read from %s', (data) => {
    expect(parseScannedCode(data, [API_URL])).toBe(CERTIFICATE_CODE);
  });

  test.each([
    `https://other.test/c/${CERTIFICATE_CODE}`,
    `${API_URL}.other.test/c/${CERTIFICATE_CODE}`,
    `https://other.test/?next=${CERTIFICATE_URL}`,
    `${CERTIFICATE_URL}X`,
    'WIFI:S:Shop;;',
  ])('is not read from %s', (data) => {
    expect(parseScannedCode(data, [API_URL])).toBeNull();
  });
});

test('a code is shown in two groups of five', () => {
  expect(formatCertificateCode(CERTIFICATE_CODE)).toBe('K7MQ4 XH9TD');
});
