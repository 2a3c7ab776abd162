import { normalizeSerial, serialSchema } from '@/app/schemas/serial';

function getErrorMessage(input: string): string | undefined {
  return serialSchema.safeParse(input).error?.issues[0]?.message;
}

test.each([
  ['ab-12 34cd', 'AB1234CD'],
  ['512’348', '512348'],
  ['512,348', '512348'],
  ['N° 512348', '512348'],
  ['Nº512348', '512348'],
  ['№ 512348', '512348'],
  ['#512348', '512348'],
  ['no. 512348', '512348'],
  ['S/N: 512348', '512348'],
  ['SERIAL 512348', '512348'],
  ['071/03L', '07103L'],
  ['071–03L', '07103L'],
  ['NO1234', 'NO1234'],
  ['ＡＢ１２３４', 'AB1234'],
  ['512\u200b348\u00a0', '512348'],
])('%s is a valid serial that normalizes to %s', (input, expected) => {
  expect(getErrorMessage(input)).toBeUndefined();
  expect(normalizeSerial(input)).toBe(expected);
});

test.each([
  ['\u041a512348', '\u041a'],
  ['5123?8', '?'],
  ['5123😀', '😀'],
])('the error for %s names the character %s', (input, character) => {
  expect(getErrorMessage(input)).toContain(`“${character}”`);
});

test.each(['unknown', 'not assigned', '0000', 'XXXX'])(
  '%s is refused as a placeholder',
  (input) => {
    expect(getErrorMessage(input)).toContain('placeholder');
  },
);

test.each([4, 20])('a serial of %i characters is valid', (length) => {
  expect(getErrorMessage('7-'.repeat(length))).toBeUndefined();
});

test.each([3, 21])('a serial of %i characters is refused', (length) => {
  expect(getErrorMessage('7-'.repeat(length))).toBe('A serial has 4 to 20 letters and digits.');
});

test('separators alone count as a missing serial', () => {
  expect(getErrorMessage(' - ')).toBe('Enter the serial number.');
});
