import type { BindValue } from '../../db/parameters.js';
import { buildWordCondition, MIN_TRIGRAM_WORD_LENGTH, splitSearchWords } from '../../db/search.js';
import { buildNotBlockedCondition } from '../posts/visibility.js';

// In a shorter word a swap often gives another word. In a longer one, similarity tolerates it.
const MIN_TRANSPOSITION_LENGTH = 4;
const MAX_TRANSPOSITION_LENGTH = 7;

export interface DirectoryFilter {
  viewerId: string | null;
  searchText: string;
  cityKey: string | null;
  brandKey: string | null;
  isFollowedOnly: boolean;
}

function splitNameWords(searchText: string): string[] {
  const words = splitSearchWords(searchText);
  // People type "and" for the "&" that normalization removes from a name.
  return words.length > 1 ? words.filter((word) => word !== 'and') : words;
}

/** LIKE patterns for `word` with two adjacent letters swapped, a typo that keeps few trigrams. */
function listTranspositionPatterns(word: string): string[] {
  const letters = [...word];
  if (letters.length < MIN_TRANSPOSITION_LENGTH || letters.length > MAX_TRANSPOSITION_LENGTH) {
    return [];
  }
  return letters.slice(1).map((_letter, index) => {
    const swappedPair = letters.slice(index, index + 2).reverse();
    return `%${letters.toSpliced(index, 2, ...swappedPair).join('')}%`;
  });
}

function buildNameConditions(searchText: string, bindValue: BindValue): string[] {
  if (searchText === '') return [];
  const words = splitNameWords(searchText);
  // Text without letters or digits, such as "%", is matched literally.
  if (words.length === 0) return [`strpos(name, ${bindValue(searchText)}) > 0`];

  return words.map((word, index) => {
    const exactCondition = buildWordCondition('search_name', word, bindValue);
    const isUnfinishedAnd = index > 0 && index === words.length - 1 && 'and'.startsWith(word);
    if (isUnfinishedAnd) return `(${exactCondition} OR strpos(name, '&') > 0)`;
    if (word.length < MIN_TRIGRAM_WORD_LENGTH) return exactCondition;
    // `%>` is pg_trgm's word similarity operator, which tolerates a typo.
    return `(${exactCondition}
      OR search_name LIKE ANY (${bindValue(listTranspositionPatterns(word))})
      OR search_name %> ${bindValue(word)})`;
  });
}

export function buildFollowedCondition(viewerId: string): string {
  return `EXISTS (SELECT FROM follows WHERE user_id = ${viewerId} AND business_id = business.id)`;
}

/** An SQL condition on a row of `listed_businesses` that has the alias `business`. */
export function buildFilterCondition(
  { viewerId, searchText, cityKey, brandKey, isFollowedOnly }: DirectoryFilter,
  bindValue: BindValue,
): string {
  const conditions = [
    buildNotBlockedCondition('business.user_id', bindValue(viewerId)),
    ...buildNameConditions(searchText, bindValue),
  ];
  if (cityKey !== null) conditions.push(`city_key = ${bindValue(cityKey)}`);
  if (brandKey !== null)
    conditions.push(
      `id IN (SELECT business_id FROM business_brands WHERE brand_key = ${bindValue(brandKey)})`,
    );
  if (isFollowedOnly) conditions.push(buildFollowedCondition(bindValue(viewerId)));
  return conditions.join(' AND ');
}

/**
 * An SQL integer that is lower for a better match. Each search word adds 0 as a whole word of the
 * name, 100 as the start of a word, 200 inside a word, and more as a typo. The length of the name
 * breaks ties, so a name that was typed in full comes first.
 */
export function buildDistanceExpression(searchText: string, bindValue: BindValue): string {
  const wordDistances = splitNameWords(searchText).map(
    (word) => `CASE
      WHEN ' ' || search_name || ' ' LIKE ${bindValue(`% ${word} %`)} THEN 0
      WHEN ' ' || search_name LIKE ${bindValue(`% ${word}%`)} THEN 100
      WHEN search_name LIKE ${bindValue(`%${word}%`)} THEN 200
      WHEN search_name LIKE ANY (${bindValue(listTranspositionPatterns(word))}) THEN 300
      ELSE 1300 - (1000 * word_similarity(${bindValue(word)}, search_name))::integer
    END`,
  );
  return searchText === '' ? '0' : ['length(search_name)', ...wordDistances].join(' + ');
}
