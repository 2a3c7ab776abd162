import { normalizeSearchText } from '../utils/search-text.js';
import type { BindValue } from './parameters.js';

/** A shorter word has no trigram of its own, so it matches only at the start of a word. */
export const MIN_TRIGRAM_WORD_LENGTH = 3;

/** The words hold letters and digits only, so they need no escaping in a LIKE pattern. */
export function splitSearchWords(searchText: string): string[] {
  return [...new Set(normalizeSearchText(searchText).split(' '))].filter((word) => word !== '');
}

/** An SQL condition: `column`, which holds normalized text, contains `word`. */
export function buildWordCondition(column: string, word: string, bindValue: BindValue): string {
  if (word.length >= MIN_TRIGRAM_WORD_LENGTH) return `${column} LIKE ${bindValue(`%${word}%`)}`;
  return `(${column} LIKE ${bindValue(`${word}%`)} OR ${column} LIKE ${bindValue(`% ${word}%`)})`;
}
