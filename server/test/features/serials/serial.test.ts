import { describe, expect, test } from 'vitest';
import { serialSchema } from '../../../src/features/serials/schemas.js';
import { maskSerial } from '../../../src/features/serials/serial.js';

function getErrorMessage(input: string) {
  return serialSchema.safeParse(input).error?.issues[0]?.message;
}

describe('separators and character forms', () => {
  test.each([
    ['ab-12 34cd', 'AB1234CD'],
    ['512’348', '512348'],
    ["512'348", '512348'],
    ['512´348', '512348'],
    ['512,348', '512348'],
    ['512.348', '512348'],
    ['071/03L', '07103L'],
    ['071–03L', '07103L'],
    ['512\u00a0348', '512348'],
    ['\ufeff512\u200b348\u200e', '512348'],
    ['ＡＢ１２３４', 'AB1234'],
  ])('%j becomes %s', (input, expectedSerial) => {
    expect(serialSchema.parse(input)).toBe(expectedSerial);
  });

  test('leading zeros are kept', () => {
    expect(serialSchema.parse('001234')).toBe('001234');
  });
});

describe('labels', () => {
  test.each([
    'N° 512348',
    'N°512348',
    'Nº 512348',
    '№512348',
    '#512348',
    'No. 512348',
    'no.:512348',
    'S/N 512348',
    's/n: 512348',
    'Serial 512348',
    ' SERIAL:512348',
    'Serial number: 512348',
    'Serial No. 512348',
    'Serial #512348',
  ])('the label of %j is removed', (input) => {
    expect(serialSchema.parse(input)).toBe('512348');
  });

  test.each([
    ['NO1234', 'NO1234'],
    ['NO 1234', 'NO1234'],
    ['No.1234', 'NO1234'],
    ['S/N1234', 'SN1234'],
  ])('%j has no label and becomes %s', (input, expectedSerial) => {
    expect(serialSchema.parse(input)).toBe(expectedSerial);
  });
});

describe('validation', () => {
  test.each([
    ['\u041a512348', '\u041a'],
    ['5123?8', '?'],
    ['AB••••CD', '•'],
  ])('the error for %j names the character %s', (input, character) => {
    expect(getErrorMessage(input)).toContain(`“${character}”`);
  });

  test.each(['unknown', 'not assigned', '0000', 'XXXX'])(
    '%j is refused as a placeholder',
    (input) => {
      expect(getErrorMessage(input)).toContain('placeholder');
    },
  );

  test.each([4, 20])('%i characters are accepted', (length) => {
    expect(getErrorMessage('7'.repeat(length))).toBeUndefined();
  });

  test.each([3, 21])('%i characters are refused, not counting separators', (length) => {
    expect(getErrorMessage('7-'.repeat(length))).toContain('4 to 20');
  });
});

describe('maskSerial', () => {
  test.each([
    ['AB1234CD', 'AB••••CD'],
    ['1234567', '12•••67'],
    ['123456', '••••56'],
    ['1234', '••34'],
  ])('%s is shown as %s', (serial, expectedMask) => {
    expect(maskSerial(serial)).toBe(expectedMask);
  });
});
