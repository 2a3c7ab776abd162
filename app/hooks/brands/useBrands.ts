import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listBrands } from '@/app/api/brands';
import type { Brand } from '@/app/api/schema';
import { useCheckHistory } from '@/app/hooks/check/useCheckHistory';
import { queryKeys } from '@/app/hooks/queryKeys';
import { toComparisonKey } from '@/app/utils/text';

const RECENT_BRAND_COUNT = 3;

interface BrandSection {
  key: string;
  title: string;
  data: string[];
}

export function useBrandCatalog(): UseQueryResult<Brand[]> {
  return useQuery({
    queryKey: queryKeys.brands,
    queryFn: listBrands,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** Exact matches of a name or alias come first, then prefixes, then substrings. */
function findMatchingBrands(
  brands: Brand[],
  searchKey: string,
): { names: string[]; hasExactMatch: boolean } {
  function filterNames(isMatch: (key: string) => boolean): string[] {
    return brands
      .filter((brand) => [brand.name, ...brand.aliases].map(toComparisonKey).some(isMatch))
      .map((brand) => brand.name);
  }
  const exactNames = filterNames((key) => key === searchKey);
  const names = new Set([
    ...exactNames,
    ...filterNames((key) => key.startsWith(searchKey)),
    ...filterNames((key) => key.includes(searchKey)),
  ]);
  return { names: [...names], hasExactMatch: exactNames.length > 0 };
}

function getPopularNames(brands: Brand[]): string[] {
  return brands
    .filter((brand) => brand.popularityRank !== null)
    .sort((left, right) => Number(left.popularityRank) - Number(right.popularityRank))
    .map((brand) => brand.name);
}

export function useBrandSections(searchText: string, allowsUnlisted: boolean): BrandSection[] {
  const { data: brands = [] } = useBrandCatalog();
  const { entries } = useCheckHistory();

  function getNamesByTitle(): Record<string, string[]> {
    const searchKey = toComparisonKey(searchText);
    if (searchKey !== '') {
      const { names, hasExactMatch } = findMatchingBrands(brands, searchKey);
      return {
        Matches: names,
        'Not in the list? Use it as typed': allowsUnlisted && !hasExactMatch ? [searchText] : [],
      };
    }
    const recentNames = new Set(
      entries.flatMap((entry) => ('brand' in entry ? [entry.brand] : [])),
    );
    return {
      Recent: [...recentNames].slice(0, RECENT_BRAND_COUNT),
      Popular: getPopularNames(brands),
      'All brands': brands.map((brand) => brand.name),
    };
  }

  return Object.entries(getNamesByTitle())
    .filter(([, names]) => names.length > 0)
    .map(([title, names]) => ({ key: title, title, data: names }));
}
