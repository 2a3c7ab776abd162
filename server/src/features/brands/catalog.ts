import { distance } from 'fastest-levenshtein';
import type { Database } from '../../db/query.js';
import { getBrandKey } from './key.js';
import { listBrands } from './queries.js';
import type { Brand } from './schemas.js';

const MAX_SUGGESTION_COUNT = 3;
const MIN_SUBSTRING_LENGTH = 4;

export interface ResolvedBrand {
  /** The key under which watches, reports and businesses of this brand are stored. */
  key: string;
  /** The catalog name, or the input for an unlisted brand. */
  name: string;
  isListed: boolean;
}

export interface BrandCatalog {
  brands: Brand[];
  /** Maps a name or alias to its catalog brand. A misspelling stays an unlisted brand. */
  resolveBrand(input: string): ResolvedBrand;
  /** Returns the names of the catalog brands closest to `unlistedKey`, best match first. */
  suggestBrands(unlistedKey: string): string[];
}

/** True for a misspelling ("brietling"), a prefix ("vacher") or an added word ("rolexdaytona"). */
function isSimilarKey(inputKey: string, catalogKey: string): boolean {
  const shorterLength = Math.min(inputKey.length, catalogKey.length);
  if (shorterLength < MIN_SUBSTRING_LENGTH) return false;
  if (inputKey.includes(catalogKey) || catalogKey.includes(inputKey)) return true;
  return distance(inputKey, catalogKey) <= Math.round(catalogKey.length / 3);
}

/** The catalog changes only in migrations, so each process reads it once. */
export async function loadBrandCatalog(database: Database): Promise<BrandCatalog> {
  const brands = await listBrands(database);
  const brandsByAliasKey = new Map<string, Brand>();
  for (const brand of brands) {
    for (const name of [brand.name, ...brand.aliases])
      brandsByAliasKey.set(getBrandKey(name), brand);
  }

  return {
    brands,
    resolveBrand(input) {
      const key = getBrandKey(input);
      const brand = brandsByAliasKey.get(key);
      return brand
        ? { key: brand.key, name: brand.name, isListed: true }
        : { key, name: input, isListed: false };
    },
    suggestBrands(unlistedKey) {
      const names = [...brandsByAliasKey]
        .filter(([aliasKey]) => isSimilarKey(unlistedKey, aliasKey))
        .sort(([left], [right]) => distance(unlistedKey, left) - distance(unlistedKey, right))
        .map(([, brand]) => brand.name);
      return [...new Set(names)].slice(0, MAX_SUGGESTION_COUNT);
    },
  };
}
