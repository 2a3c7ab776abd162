import { normalizeSearchText } from '../../utils/search-text.js';

/**
 * "A. Lange & Söhne" → "alangeandsohne". Stored rows hold these keys, so a change to this function
 * needs a migration that rekeys them.
 */
export function getBrandKey(name: string): string {
  return normalizeSearchText(name.replace(/[&＆]/g, 'and')).replaceAll(' ', '');
}
