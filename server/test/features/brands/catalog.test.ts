import { describe, expect } from 'vitest';
import { loadBrandCatalog, type BrandCatalog } from '../../../src/features/brands/catalog.js';
import { getBrandKey } from '../../../src/features/brands/key.js';
import { listItems } from '../../support/api-reads.js';
import { test as baseTest } from '../../support/fixtures.js';

const test = baseTest.extend<{ catalog: BrandCatalog }>({
  catalog: async ({ pool }, use) => use(await loadBrandCatalog(pool)),
});

describe('getBrandKey', () => {
  test.each([
    [' TAG  Heuer ', 'tagheuer'],
    ['Hermès', 'hermes'],
    ['F.P. Journe', 'fpjourne'],
    ['Bell & Ross', 'bellandross'],
    ['bell and ross', 'bellandross'],
  ])('%j has the key %s', (name, expectedKey) => {
    expect(getBrandKey(name)).toBe(expectedKey);
  });
});

describe('catalog data', () => {
  test('GET /brands lists at least 100 brands', async ({ visitor }) => {
    const brands = await listItems(visitor, '/brands');

    expect(brands.length).toBeGreaterThanOrEqual(100);
  });

  test('every stored key is the key of its name', ({ catalog }) => {
    expect(catalog.brands.filter((brand) => brand.key !== getBrandKey(brand.name))).toEqual([]);
  });

  test('no name or alias resolves to another brand', ({ catalog }) => {
    const collidingNames = catalog.brands.flatMap(({ key, name, aliases }) =>
      [name, ...aliases].filter((alias) => catalog.resolveBrand(alias).key !== key),
    );

    expect(collidingNames).toEqual([]);
  });
});

describe('resolveBrand', () => {
  test.for([
    ['AP', 'Audemars Piguet'],
    ['PP', 'Patek Philippe'],
    ['jlc', 'Jaeger-LeCoultre'],
    ['VC', 'Vacheron Constantin'],
    ['Patek', 'Patek Philippe'],
    ['Lange', 'A. Lange & Söhne'],
    ['A Lange and Soehne', 'A. Lange & Söhne'],
    ['TAG', 'TAG Heuer'],
    ['Heuer', 'TAG Heuer'],
    ['Bvlgari', 'Bulgari'],
  ] as const)('%s is %s', ([input, name], { catalog }) => {
    expect(catalog.resolveBrand(input)).toMatchObject({ name, isListed: true });
  });

  test('a misspelling stays an unlisted brand', ({ catalog }) => {
    expect(catalog.resolveBrand('Brietling')).toEqual({
      key: 'brietling',
      name: 'Brietling',
      isListed: false,
    });
  });
});

describe('suggestBrands', () => {
  test.for([
    ['Brietling', 'Breitling'],
    ['Patek Phillipe', 'Patek Philippe'],
    ['Rolx', 'Rolex'],
    ['Rolex Daytona', 'Rolex'],
  ] as const)('the first suggestion for %s is %s', ([input, name], { catalog }) => {
    expect(catalog.suggestBrands(getBrandKey(input))[0]).toBe(name);
  });

  test('a name unlike any brand has no suggestion', ({ catalog }) => {
    expect(catalog.suggestBrands('zzyzxquartz')).toEqual([]);
  });
});
