import type pg from 'pg';
import { describe, expect } from 'vitest';
import { createBusiness, type FactoryBusiness } from '../../../dev/factories/businesses.js';
import { createFollow, createStory } from '../../../dev/factories/community.js';
import { createModerator } from '../../../dev/factories/users.js';
import { postStoryWithImage } from '../../support/api-actions.js';
import { getIds, listIds, listItems } from '../../support/api-reads.js';
import type { Client } from '../../support/client.js';
import { getSequentialTime, getUtcDate } from '../../support/dates.js';
import { listStoredFiles } from '../../support/images.js';
import { test } from '../../support/role-fixtures.js';

function postStory(client: Client, text = 'New in this week.') {
  return client.post('/stories').field('text', text);
}

function createStories(pool: pg.Pool, business: FactoryBusiness, timeIndexes: number[]) {
  return Promise.all(
    timeIndexes.map((index) =>
      createStory(pool, { business, createdAt: getSequentialTime(index) }),
    ),
  );
}

describe('the feed', () => {
  test.for([1, 2, 3, 4, 6])(
    'in pages of %i lists followed stories first, and each story once',
    async (limit, { pool, user, member }) => {
      const followedBusiness = await createBusiness(pool);
      await createFollow(pool, user, followedBusiness);
      const followedStories = await createStories(pool, followedBusiness, [5, 3, 2]);
      const otherStories = await createStories(pool, await createBusiness(pool), [6, 4, 1]);

      const ids = await listIds(member, '/stories', { limit });

      expect(ids).toEqual(getIds([...followedStories, ...otherStories]));
    },
  );

  test('merges followed businesses by time', async ({ pool, user, member }) => {
    const businesses = [await createBusiness(pool), await createBusiness(pool)];
    for (const business of businesses) await createFollow(pool, user, business);
    const [first, third] = await createStories(pool, businesses[0], [4, 2]);
    const [second, fourth] = await createStories(pool, businesses[1], [3, 1]);

    const ids = await listIds(member, '/stories', { limit: 1 });

    expect(ids).toEqual(getIds([first, second, third, fourth]));
  });

  test('pages stories of the same instant once each', async ({ pool, visitor }) => {
    const stories = await createStories(pool, await createBusiness(pool), [1, 1, 1]);

    const ids = await listIds(visitor, '/stories', { limit: 1 });

    expect(ids.sort()).toEqual(getIds(stories).sort());
  });

  test('of one business omits the others, even followed ones', async ({ pool, user, member }) => {
    const [business, otherBusiness] = [await createBusiness(pool), await createBusiness(pool)];
    const { id } = await createStory(pool, { business });
    await createStory(pool, { business: otherBusiness });
    await createFollow(pool, user, otherBusiness);

    expect(await listIds(member, '/stories', { businessId: business.id })).toEqual([id]);
  });
});

describe('posting', () => {
  test('a story without an image appears under the business’s name', async ({
    pool,
    visitor,
    createClient,
  }) => {
    const { id, name, owner } = await createBusiness(pool);

    await postStory(createClient(owner)).expect(201);

    expect(await listItems(visitor, '/stories')).toMatchObject([
      { businessId: id, author: { displayName: name }, image: null },
    ]);
  });

  test('a line break counts as one character, although multipart sends two', async ({
    pool,
    createClient,
  }) => {
    const { owner } = await createBusiness(pool);
    const line = 'x'.repeat(499);

    const { body } = await postStory(createClient(owner), `${line}\r\n\r\n${line}`).expect(201);

    expect(body.text).toBe(`${line}\n\n${line}`);
  });

  test('the right comes from the listing, not from the role', async ({ pool, createClient }) => {
    const { owner } = await createBusiness(pool, { owner: await createModerator(pool) });

    await postStory(createClient(owner)).expect(201);
  });

  test('a member without a business is refused', async ({ member }) => {
    await postStory(member).expect(403, /listing_required/);
  });

  test.for(['applied', 'pending_payment', 'under_review', 'rejected', 'lapsed'])(
    'a business that is %s is refused',
    async (status, { pool, createClient }) => {
      const { owner } = await createBusiness(pool, { status });

      await postStory(createClient(owner)).expect(403, /listing_required/);
    },
  );

  test('a business whose period ended yesterday is refused', async ({ pool, createClient }) => {
    const { owner } = await createBusiness(pool, { listingPaidUntil: getUtcDate({ days: -1 }) });

    await postStory(createClient(owner)).expect(403, /listing_required/);
  });
});

test('a business can delete its story with its image files', async ({
  pool,
  user,
  member,
  server,
}) => {
  await createBusiness(pool, { owner: user });
  const { body: story } = await postStoryWithImage(member).expect(201);

  await member.delete(`/stories/${story.id}`).expect(204);
  await server.runPendingJobs();

  expect(await listIds(member, '/stories')).toEqual([]);
  expect(await listStoredFiles(server)).toEqual([]);
});
