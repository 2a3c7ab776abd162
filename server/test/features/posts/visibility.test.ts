import type pg from 'pg';
import { describe, expect } from 'vitest';
import { createBusiness } from '../../../dev/factories/businesses.js';
import {
  createComment,
  createContentReport,
  createThread,
  hideTarget,
  toAccountTarget,
  type FactoryTarget,
} from '../../../dev/factories/community.js';
import type { FactoryUser } from '../../../dev/factories/users.js';
import { postStoryWithImage, reportTarget } from '../../support/api-actions.js';
import { getBody, listIds, listItems } from '../../support/api-reads.js';
import type { Client } from '../../support/client.js';
import { decideReports } from '../../support/moderation-actions.js';
import { test as baseTest } from '../../support/role-fixtures.js';

interface ObservedPost extends FactoryTarget {
  /** For each route that can show the post, whether it does so for `client`. */
  getVisibility: (client: Client) => Promise<Record<string, boolean>>;
}

async function createObservedThread(pool: pg.Pool): Promise<ObservedPost> {
  const thread = await createThread(pool, { category: 'values' });
  return {
    ...thread,
    getVisibility: async (client) => ({
      list: (await listIds(client, '/threads')).includes(thread.id),
      categoryList: (await listIds(client, '/threads?category=values')).includes(thread.id),
      directLink: (await client.get(`/threads/${thread.id}`)).status !== 404,
      commentList: (await client.get(`/threads/${thread.id}/comments`)).status !== 404,
    }),
  };
}

async function createObservedComment(pool: pg.Pool): Promise<ObservedPost> {
  const comment = await createComment(pool);
  const threadPath = `/threads/${comment.threadId}`;
  return {
    ...comment,
    getVisibility: async (client) => ({
      list: (await listIds(client, `${threadPath}/comments`)).includes(comment.id),
      threadCount: (await getBody(client, threadPath)).commentCount !== 0,
      threadListCount: (await listItems(client, '/threads'))[0].commentCount !== 0,
    }),
  };
}

async function createObservedStory(
  pool: pg.Pool,
  createClient: (user: FactoryUser) => Client,
): Promise<ObservedPost> {
  const { id: businessId, owner } = await createBusiness(pool);
  const { body: story } = await postStoryWithImage(createClient(owner)).expect(201);
  return {
    type: 'story',
    id: story.id,
    author: owner,
    getVisibility: async (client) => ({
      feed: (await listIds(client, '/stories')).includes(story.id),
      profile: (await listIds(client, '/stories', { businessId })).includes(story.id),
      image: (await client.get(story.image.url)).status !== 404,
    }),
  };
}

async function expectVisibility(client: Client, post: ObservedPost, isExpectedVisible: boolean) {
  for (const [routeName, isVisible] of Object.entries(await post.getVisibility(client))) {
    expect(isVisible, routeName).toBe(isExpectedVisible);
  }
}

describe.for([
  ['thread', createObservedThread],
  ['comment', createObservedComment],
  ['story', createObservedStory],
] as const)('a %s', ([, createPost]) => {
  const test = baseTest.extend<{ post: ObservedPost }>({
    post: async ({ pool, createClient }, use) => use(await createPost(pool, createClient)),
  });

  test('is hidden by the third report, not the second', async ({ pool, member, visitor, post }) => {
    await createContentReport(pool, post);
    await createContentReport(pool, post);
    await expectVisibility(visitor, post, true);

    await reportTarget(member, post).expect(201);

    await expectVisibility(visitor, post, false);
  });

  test('is hidden by three reports of its author', async ({ pool, member, post }) => {
    await hideTarget(pool, toAccountTarget(post.author));

    await expectVisibility(member, post, false);
  });

  test('is back after its reports are dismissed', async ({ pool, moderator, visitor, post }) => {
    await hideTarget(pool, post);

    await decideReports(moderator, 'dismiss', post).expect(204);

    await expectVisibility(visitor, post, true);
  });

  test('is back after the reports of its author are dismissed', async ({
    pool,
    moderator,
    visitor,
    post,
  }) => {
    await hideTarget(pool, toAccountTarget(post.author));

    await decideReports(moderator, 'dismiss', post.author).expect(204);

    await expectVisibility(visitor, post, true);
  });

  test('is hidden once a moderator removes it', async ({ pool, moderator, visitor, post }) => {
    await createContentReport(pool, post);

    await decideReports(moderator, 'remove', post).expect(204);

    await expectVisibility(visitor, post, false);
  });

  test('of a blocked account is hidden from the blocker only', async ({
    member,
    visitor,
    post,
  }) => {
    await member.put(`/blocks/${post.author.id}`).expect(204);

    await expectVisibility(member, post, false);
    await expectVisibility(visitor, post, true);
  });

  test('is back after an unblock', async ({ member, post }) => {
    await member.put(`/blocks/${post.author.id}`).expect(204);

    await member.delete(`/blocks/${post.author.id}`).expect(204);

    await expectVisibility(member, post, true);
  });

  test('is hidden when reports and a block apply together', async ({ pool, member, post }) => {
    await hideTarget(pool, post);
    await hideTarget(pool, toAccountTarget(post.author));
    await member.put(`/blocks/${post.author.id}`).expect(204);

    await expectVisibility(member, post, false);
  });
});
