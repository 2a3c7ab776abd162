import { describe, expect } from 'vitest';
import { createBusiness, type FactoryBusiness } from '../../../dev/factories/businesses.js';
import { uploadLogo } from '../../support/api-actions.js';
import { getBody, getOwnBusiness, listIds } from '../../support/api-reads.js';
import type { Client } from '../../support/client.js';
import { test as baseTest } from '../../support/role-fixtures.js';

const test = baseTest.extend<{ business: FactoryBusiness }>({
  business: async ({ pool, user }, use) => use(await createBusiness(pool, { owner: user })),
});

function editBusiness(client: Client, business: FactoryBusiness, changes: object) {
  return client.patch(`/businesses/${business.id}`).send(changes);
}

describe('editing a verified business', () => {
  test('a change keeps the fields that it omits', async ({ member, visitor, business }) => {
    const profile = { website: 'https://hartwell.example/', brands: ['Tudor', 'Omega'] };
    await editBusiness(member, business, profile).expect(200);

    await editBusiness(member, business, { description: 'Since 1987.' }).expect(200);

    const listing = await getBody(visitor, `/directory/${business.id}`);
    expect(listing).toMatchObject({ ...profile, description: 'Since 1987.' });
  });

  test('a new city applies to the city filter', async ({ member, visitor, business }) => {
    await editBusiness(member, business, { city: 'Genève' }).expect(200);

    expect(await listIds(visitor, '/directory', { city: 'geneve' })).toEqual([business.id]);
  });

  test.for(['name', 'regNumber'])('%s is fixed', async (fieldName, { member, business }) => {
    await editBusiness(member, business, { [fieldName]: 'Changed' }).expect(409);
  });

  test('the paid period cannot be edited', async ({ member, business }) => {
    const { listingPaidUntil } = await getOwnBusiness(member);

    await editBusiness(member, business, { listingPaidUntil: '2099-01-01' });

    expect(await getOwnBusiness(member)).toMatchObject({ listingPaidUntil });
  });

  test.for([
    [500, 200],
    [501, 400],
  ])('a description of %i characters gives %i', async ([length, status], { member, business }) => {
    await editBusiness(member, business, { description: '💎'.repeat(length) }).expect(status);
  });
});

describe('brands', () => {
  test('aliases of one brand are stored once, under its name', async ({ member, business }) => {
    const { body } = await editBusiness(member, business, { brands: ['TAG', 'rolex', 'Heuer'] });

    expect(body.brands).toEqual(['TAG Heuer', 'Rolex']);
  });

  test.for([
    [8, 200],
    [9, 400],
  ])('%i brands give %i', async ([length, status], { member, business }) => {
    const brands = Array.from({ length }, (_value, index) => `Brand ${index}`);

    await editBusiness(member, business, { brands }).expect(status);
  });
});

describe('website', () => {
  test.for([
    ['hartwell.example', 'https://hartwell.example/'],
    ['http://hartwell.example/shop', 'http://hartwell.example/shop'],
    ['', null],
  ])('%j is stored as %s', async ([website, expectedWebsite], { member, business }) => {
    const { body } = await editBusiness(member, business, { website });

    expect(body.website).toBe(expectedWebsite);
  });

  test.for([
    'javascript:alert(1)',
    'ftp://hartwell.example',
    'mailto:tom@hartwell.example',
    'https://hartwell.example@fraud.example',
    'not a website',
  ])('%j is refused', async (website, { member, business }) => {
    await editBusiness(member, business, { website }).expect(400);
  });
});

describe('logo', () => {
  test('a new logo replaces the previous one', async ({ member, business }) => {
    const { body: previousLogo } = await uploadLogo(member, business).expect(200);

    const { body: logo } = await uploadLogo(member, business).expect(200);

    expect(await getBody(member, `/directory/${business.id}`)).toMatchObject({ logo });
    await member.get(previousLogo.url).expect(404);
  });

  test('the logo can be removed', async ({ member, business }) => {
    await uploadLogo(member, business).expect(200);

    await member.delete(`/businesses/${business.id}/logo`).expect(204);

    expect(await getOwnBusiness(member)).toMatchObject({ logo: null });
  });
});

test('a business whose verification was revoked cannot change its name', async ({
  pool,
  createClient,
}) => {
  const business = await createBusiness(pool, {
    status: 'rejected',
    listingPaidUntil: '2099-01-01',
  });

  const response = await createClient(business.owner)
    .patch(`/businesses/${business.id}`)
    .send({ name: 'Another Name' });

  expect(response.status).toBe(409);
});
