import { describe, expect, test } from 'vitest';
import {
  certificateCodeSchema,
  generateCertificateCode,
} from '../../../src/features/certificates/code.js';

describe('generateCertificateCode', () => {
  const codes = Array.from({ length: 1_000 }, generateCertificateCode);

  test('a code has 10 uppercase letters and digits, without 0, O, 1, I and L', () => {
    expect(codes.filter((code) => !/^[A-Z0-9]{10}$/.test(code) || /[0O1IL]/.test(code))).toEqual(
      [],
    );
  });

  test('codes do not repeat', () => {
    expect(new Set(codes).size).toBe(codes.length);
  });
});

describe('certificateCodeSchema', () => {
  test.each([
    'k7m2x9qrt4',
    ' K7M2X 9QRT4 ',
    'K7M2X-9QRT4',
    'https://lugmark.test/c/K7M2X9QRT4',
    'https://lugmark.test/c/K7M2X9QRT4/?source=share',
    'lugmark://c/K7M2X9QRT4',
  ])('%j is read as its code', (input) => {
    expect(certificateCodeSchema.parse(input)).toBe('K7M2X9QRT4');
  });

  test.each(['', 'K7M2X9QRT', 'K7M2X9QRT44', 'K7M2X9QRTO'])('%j is refused', (input) => {
    expect(certificateCodeSchema.safeParse(input).success).toBe(false);
  });
});
