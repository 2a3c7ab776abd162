import { splitSearchWords } from '../../db/search.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { normalizeSearchText } from '../../utils/search-text.js';
import type { BrandCatalog } from '../brands/catalog.js';
import { getSerialError, normalizeSerial } from '../serials/serial.js';
import { findLedgerEntryBySerial, listLedgerEntries, type SearchTerm } from './queries.js';
import type { LedgerEntry, LedgerQuery } from './schemas.js';

const MAX_BRAND_WORD_COUNT = 5;

/** Any run of words can be a brand alias: "AP royal", "Lange & Soehne Datograph". */
function parseSearchTerms(brandCatalog: BrandCatalog, searchText: string): SearchTerm[] {
  const words = normalizeSearchText(searchText.replaceAll('&', ' and ')).split(' ');
  const brandKeysByWord = new Map<string, string>();
  // Longer runs come last, so that Grand Seiko replaces Seiko.
  for (let wordCount = 1; wordCount <= MAX_BRAND_WORD_COUNT; wordCount += 1) {
    for (let startIndex = 0; startIndex + wordCount <= words.length; startIndex += 1) {
      const runWords = words.slice(startIndex, startIndex + wordCount);
      const brand = brandCatalog.resolveBrand(runWords.join(' '));
      if (brand.isListed) runWords.forEach((word) => brandKeysByWord.set(word, brand.key));
    }
  }

  return splitSearchWords(searchText).map((word) => ({
    word,
    brandKey: brandKeysByWord.get(word) ?? null,
  }));
}

export async function searchLedger(
  { pool, brandCatalog, rateLimits }: Dependencies,
  query: LedgerQuery,
  clientAddress: string,
): Promise<Page<LedgerEntry>> {
  const terms = parseSearchTerms(brandCatalog, query.q);
  if (query.q !== '' && terms.length === 0) return { items: [], nextCursor: null };

  const brandKey = query.brand ? brandCatalog.resolveBrand(query.brand).key : null;
  const modelKey = query.model ? normalizeSearchText(query.model) : null;
  const serial = normalizeSerial(query.q);
  const isSerialLookup = brandKey !== null && !query.cursor && getSerialError(serial) === null;
  if (isSerialLookup) await rateLimits.lookups.consumePoint(clientAddress);

  const [page, serialMatch] = await Promise.all([
    listLedgerEntries(pool, { brandKey, modelKey, terms }, query),
    // The model filter does not apply: a wrong model must not hide a stolen watch.
    isSerialLookup ? findLedgerEntryBySerial(pool, brandKey, serial) : null,
  ]);
  if (serialMatch === null) return page;

  const otherEntries = page.items.filter((entry) => entry.id !== serialMatch.id);
  return { ...page, items: [serialMatch, ...otherEntries] };
}
