import type pg from 'pg';
import { describe, expect } from 'vitest';
import { createBusiness } from '../../../dev/factories/businesses.js';
import { createFollow } from '../../../dev/factories/community.js';
import { getBody, listIds, listItems } from '../../support/api-reads.js';
import type { Client } from '../../support/client.js';
import { test } from '../../support/role-fixtures.js';

async function createBusinesses(pool: pg.Pool, names: string[]) {
  for (const name of names) await createBusiness(pool, { name });
}

async function searchNames(client: Client, searchText: string) {
  const listings = await listItems(client, '/directory', { q: searchText, limit: 2 });
  return listings.map((listing) => listing.name);
}

describe('name search', () => {
  test.for([
    ['muller', 'Müller & Söhne'],
    ['MÜLLER', 'Müller & Söhne'],
    ['mueller', 'Müller & Söhne'],
    ['sohne, muller', 'Müller & Söhne'],
    ['muller and sohne', 'Müller & Söhne'],
    ['muller an', 'Müller & Söhne'],
    ['mu', 'Müller & Söhne'],
    ['vintge', 'Hartwell Vintage'],
    ['hatrwell', 'Hartwell Vintage'],
    ['hartwell v', 'Hartwell Vintage'],
    ["o'connor", 'O’Connor 100% Time_Works'],
    ['oconnor', 'O’Connor 100% Time_Works'],
    ['%', 'O’Connor 100% Time_Works'],
    ['_', 'O’Connor 100% Time_Works'],
    ['時計', '銀座 時計'],
  ])('%j finds only %s', async ([searchText, name], { pool, visitor }) => {
    await createBusinesses(pool, [
      'Müller & Söhne',
      'Hartwell Vintage',
      'O’Connor 100% Time_Works',
      '銀座 時計',
    ]);

    expect(await searchNames(visitor, searchText)).toEqual([name]);
  });

  test('an unrelated word finds nothing', async ({ pool, visitor }) => {
    await createBusiness(pool, { name: 'Hartwell Vintage' });

    expect(await searchNames(visitor, 'chronos')).toEqual([]);
  });

  test('a whole name comes before a word, a prefix and a typo', async ({ pool, visitor }) => {
    const expectedNames = ['Vintage', 'Soho Vintage', 'Bond Vintages', 'Alba Vintge'];
    await createBusinesses(pool, expectedNames.toReversed());

    expect(await searchNames(visitor, 'vintage')).toEqual(expectedNames);
  });

  test('without a query, names are sorted regardless of case and accents', async ({
    pool,
    visitor,
  }) => {
    await createBusinesses(pool, ['Zeitwerk', 'Époque', 'atelier', 'Fenwick']);

    expect(await searchNames(visitor, '')).toEqual(['atelier', 'Époque', 'Fenwick', 'Zeitwerk']);
  });

  test('totalCount counts the matches of all pages', async ({ pool, visitor }) => {
    await createBusinesses(pool, ['Soho Vintage', 'Bond Vintage', 'Fenwick']);

    const page = await getBody(visitor, '/directory', { q: 'vintage', limit: 1 });

    expect(page.totalCount).toBe(2);
  });
});

describe('filters', () => {
  test('the city filter ignores case, accents and spaces', async ({ pool, visitor }) => {
    const { id } = await createBusiness(pool, { city: 'Zürich' });
    await createBusiness(pool, { city: 'London' });

    expect(await listIds(visitor, '/directory', { city: ' zurich' })).toEqual([id]);
  });

  test('the brand filter resolves an alias', async ({ pool, visitor }) => {
    const { id } = await createBusiness(pool, { brands: ['Rolex', 'Audemars Piguet'] });
    await createBusiness(pool, { brands: ['Rolex'] });

    expect(await listIds(visitor, '/directory', { brand: 'AP' })).toEqual([id]);
  });

  test('the followed filter lists the caller’s follows only', async ({ pool, user, member }) => {
    const business = await createBusiness(pool);
    await createFollow(pool, user, business);
    await createFollow(pool, business.owner, await createBusiness(pool));

    expect(await listIds(member, '/directory', { followed: true })).toEqual([business.id]);
  });

  test('a business must match the query and every filter', async ({ pool, visitor }) => {
    const options = { name: 'Fenwick', city: 'Paris', brands: ['Omega'] };
    const { id } = await createBusiness(pool, options);
    for (const difference of [{ name: 'Zeitwerk' }, { city: 'Lyon' }, { brands: [] }]) {
      await createBusiness(pool, { ...options, ...difference });
    }

    const query = { q: 'fenwick', city: 'Paris', brand: 'Omega' };
    expect(await listIds(visitor, '/directory', query)).toEqual([id]);
  });
});

describe('GET /directory/cities', () => {
  test('the spellings of a city are counted as one', async ({ pool, visitor }) => {
    for (const city of ['London', 'zurich', 'Zürich', 'Zürich', 'Paris'])
      await createBusiness(pool, { city });

    expect(await listItems(visitor, '/directory/cities', { limit: 1 })).toMatchObject([
      { name: 'Zürich', itemCount: 3 },
      { name: 'London', itemCount: 1 },
      { name: 'Paris', itemCount: 1 },
    ]);
  });

  test('a search ignores case and accents', async ({ pool, visitor }) => {
    for (const city of ['London', 'Zürich']) await createBusiness(pool, { city });

    const cities = await listItems(visitor, '/directory/cities', { q: 'ZUR' });

    expect(cities).toMatchObject([{ name: 'Zürich' }]);
  });
});

test.for(['wathces', 'kelelr'])(
  'the swapped letters in "%s" are tolerated',
  async (q, { pool, visitor }) => {
    await createBusiness(pool, { name: 'Keller Watches' });

    const { body } = await visitor.get('/directory').query({ q });

    expect(body.items).toContainEqual(expect.objectContaining({ name: 'Keller Watches' }));
  },
);
