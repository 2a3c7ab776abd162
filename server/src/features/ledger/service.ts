import { splitSearchWords } from '../../db/search.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { normalizeSearchText } from '../../utils/search-text.js';
import type { BrandCatalog } from '../brands/catalog.js';
import { getSerialError, normalizeSerial } from '../serials/serial.js';
import { findLedgerEntryBySerial, listLedgerEntries, type SearchTerm } from './queries.js';
import type { LedgerEntry, LedgerQuery } from './schemas.js';

function findListedBrandKey(brandCatalog: BrandCatalog, text: string): string | null {
  const brand = brandCatalog.resolveBrand(text);
  return brand.isListed ? brand.key : null;
}

/** A brand alias can be the whole text ("Lange & Soehne") or one word of it ("AP royal"). */
function parseSearchTerms(brandCatalog: BrandCatalog, searchText: string): SearchTerm[] {
  const textBrandKey = findListedBrandKey(brandCatalog, searchText);
  return splitSearchWords(searchText).map((word) => ({
    word,
    brandKey: textBrandKey ?? findListedBrandKey(brandCatalog, word),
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
  // The text search cannot find the same entry, because a model never contains its own serial.
  return serialMatch ? { ...page, items: [serialMatch, ...page.items] } : page;
}
