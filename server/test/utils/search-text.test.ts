import { describe, expect, test } from 'vitest';
import { normalizeSearchText } from '../../src/utils/search-text.js';

describe('normalizeSearchText', () => {
  test.each([
    ['Müller & Söhne', 'muller sohne'],
    ['Mu\u0308ller', 'muller'],
    ['  ZÜRICH ', 'zurich'],
    ['O’Connor’s', 'oconnors'],
    ['Straße', 'strasse'],
    ['København', 'kobenhavn'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['銀座 時計', '銀座 時計'],
    ['%_', ''],
  ])('%j becomes %j', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});
