/** Counts code points, as the server and the database do. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** "1 follower", "1,280 followers". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** The first character of each of the first two words: "Müller & Söhne" → "MS". */
export function getInitials(name: string): string {
  const words = name.split(/[\s&._-]+/).filter((word) => word !== '');
  return words
    .slice(0, 2)
    .map(([character]) => character)
    .join('')
    .toUpperCase();
}

/** Ignores case, accents, spaces and punctuation, for matching on the phone. */
export function toComparisonKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/[\u0300-\u036f]|[\s.,'’/-]/g, '');
}
