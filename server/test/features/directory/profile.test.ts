import { describe, expect } from 'vitest';
import { createBusiness } from '../../../dev/factories/businesses.js';
import { createFollow } from '../../../dev/factories/community.js';
import { getBody } from '../../support/api-reads.js';
import { test } from '../../support/role-fixtures.js';

test('a public profile holds the public fields and no others', async ({ pool, visitor }) => {
  const verifiedAt = '2025-03-04T10:00:00.000Z';
  const profile = {
    name: 'Hartwell Vintage',
    city: 'London',
    description: 'Since 1987.',
    website: 'https://www.hartwell.example/shop',
    brands: ['Rolex', 'Omega'],
  };
  const { id, owner } = await createBusiness(pool, { ...profile, createdAt: new Date(verifiedAt) });

  expect(await getBody(visitor, `/directory/${id}`)).toEqual({
    ...profile,
    id,
    userId: owner.id,
    websiteLabel: 'hartwell.example',
    logo: null,
    followerCount: 0,
    isFollowed: false,
    verifiedAt,
  });
});

describe('follows', () => {
  test('following twice counts once', async ({ pool, member }) => {
    const { id } = await createBusiness(pool);

    await member.put(`/follows/${id}`).expect(204);
    await member.put(`/follows/${id}`).expect(204);

    const listing = await getBody(member, `/directory/${id}`);
    expect(listing).toMatchObject({ isFollowed: true, followerCount: 1 });
  });

  test('unfollowing twice counts once', async ({ pool, user, member }) => {
    const { id } = await createBusiness(pool);
    await createFollow(pool, user, { id });

    await member.delete(`/follows/${id}`).expect(204);
    await member.delete(`/follows/${id}`).expect(204);

    const listing = await getBody(member, `/directory/${id}`);
    expect(listing).toMatchObject({ isFollowed: false, followerCount: 0 });
  });

  test('another user’s follow shows in the count only', async ({ pool, user, visitor }) => {
    const business = await createBusiness(pool);
    await createFollow(pool, user, business);

    const listing = await getBody(visitor, `/directory/${business.id}`);

    expect(listing).toMatchObject({ isFollowed: false, followerCount: 1 });
  });
});
