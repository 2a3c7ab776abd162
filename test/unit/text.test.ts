import { createTextSchema } from '@/app/schemas/text';
import { formatCount, getInitials, toComparisonKey } from '@/app/utils/text';

describe('a text of 2 to 4 characters', () => {
  const schema = createTextSchema('name', 4, 2);

  test('is measured in code points', () => {
    expect(schema.safeParse('😀😀😀😀').success).toBe(true);
  });

  test('is trimmed before it is measured', () => {
    expect(schema.parse('  abcd  ')).toBe('abcd');
  });

  test.each([
    ['   ', 'Enter the name.'],
    ['😀', 'Use at least 2 characters.'],
    ['abcde', 'Use at most 4 characters.'],
  ])('refuses "%s" with "%s"', (text, expectedMessage) => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });
});

test('a text with a minimum length of 0 may be empty', () => {
  expect(createTextSchema('note', 4, 0).parse('')).toBe('');
});

test.each([
  [1, '1 follower'],
  [1_280, '1,280 followers'],
])('a count of %i reads "%s"', (count, expected) => {
  expect(formatCount(count, 'follower')).toBe(expected);
});

test.each([
  ['Müller & Söhne', 'MS'],
  ['😀 collector', '😀C'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('a comparison key ignores case, accents and punctuation', () => {
  expect(toComparisonKey('A. Lange & Söhne')).toBe(toComparisonKey('a lange and sohne'));
});
