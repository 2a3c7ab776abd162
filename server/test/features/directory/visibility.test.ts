import type pg from 'pg';
import { expect } from 'vitest';
import { createBusiness } from '../../../dev/factories/businesses.js';
import { createFollow, createThread } from '../../../dev/factories/community.js';
import { postStoryWithImage, uploadLogo } from '../../support/api-actions.js';
import { getBody } from '../../support/api-reads.js';
import type { Client } from '../../support/client.js';
import { getUtcDate } from '../../support/dates.js';
import { test as baseTest } from '../../support/role-fixtures.js';

const test = baseTest.extend<{ publicPaths: string[] }>({
  /** Creates the only business, and provides every path that shows it or its content. */
  publicPaths: async ({ pool, user, createClient }, use) => {
    const business = await createBusiness(pool, {
      name: 'Fenwick',
      city: 'Paris',
      brands: ['Omega'],
    });
    const { body: logo } = await uploadLogo(createClient(business.owner), business);
    const { body: story } = await postStoryWithImage(createClient(business.owner));
    await createFollow(pool, user, business);
    await use([
      '/directory',
      '/directory?q=fenwick',
      '/directory?city=Paris',
      '/directory?brand=Omega',
      '/directory?followed=true',
      '/directory/cities',
      `/directory/${business.id}`,
      `/b/${business.id}`,
      '/stories',
      `/stories?businessId=${business.id}`,
      logo.url,
      story.image.url,
    ]);
  },
});

async function filterPathsWithContent(client: Client, paths: string[]) {
  const pathsWithContent = [];
  for (const path of paths) {
    const { status, body } = await client.get(path);
    const isEmptyList = body.items?.length === 0 && !body.totalCount;
    if (status !== 404 && !isEmptyList) pathsWithContent.push(path);
  }
  return pathsWithContent;
}

function updateListing(pool: pg.Pool, status: string, remainingDayCount: number) {
  return pool.query('UPDATE businesses SET status = $1, listing_paid_until = $2', [
    status,
    getUtcDate({ days: remainingDayCount }),
  ]);
}

test('a verified business is on every public route on its last paid day', async ({
  pool,
  member,
  publicPaths,
}) => {
  await updateListing(pool, 'verified', 0);

  expect(await filterPathsWithContent(member, publicPaths)).toEqual(publicPaths);
});

test.for([
  ['applied', 30],
  ['pending_payment', 30],
  ['under_review', 30],
  ['rejected', 30],
  ['lapsed', -30],
  ['verified', -1],
] as const)(
  'a business that is %s with %i paid days left is absent from every public route',
  async ([status, remainingDayCount], { pool, member, publicPaths }) => {
    await updateListing(pool, status, remainingDayCount);

    expect(await filterPathsWithContent(member, publicPaths)).toEqual([]);
  },
);

test('a business that is not listed cannot be followed', async ({ pool, member }) => {
  const { id } = await createBusiness(pool, { status: 'under_review' });

  await member.put(`/follows/${id}`).expect(404);
});

test('the threads of an expired business lose its name and mark', async ({ pool, visitor }) => {
  const { owner } = await createBusiness(pool, { listingPaidUntil: getUtcDate({ days: -1 }) });
  const thread = await createThread(pool, { author: owner });

  const { author } = await getBody(visitor, `/threads/${thread.id}`);

  expect(author).toEqual({ id: owner.id, displayName: owner.displayName, business: null });
});
