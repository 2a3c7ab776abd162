import { describe, expect } from 'vitest';
import { createBusiness } from '../../../dev/factories/businesses.js';
import { createComment, createThread } from '../../../dev/factories/community.js';
import { getBody, getIds, listIds, listItems } from '../../support/api-reads.js';
import { getSequentialTime } from '../../support/dates.js';
import { test } from '../../support/role-fixtures.js';

const threadFields = {
  category: 'values',
  title: 'What is it worth?',
  body: 'A 1968 Speedmaster.',
};

describe('threads', () => {
  test('a visitor reads a new thread with its author', async ({ user, member, visitor }) => {
    const { body } = await member.post('/threads').send(threadFields).expect(201);

    expect(await getBody(visitor, `/threads/${body.id}`)).toEqual({
      ...threadFields,
      id: body.id,
      author: { id: user.id, displayName: user.displayName, business: null },
      commentCount: 0,
      createdAt: body.createdAt,
    });
  });

  test('a category lists its own threads, newest first', async ({ pool, visitor }) => {
    const older = await createThread(pool, { category: 'values', createdAt: getSequentialTime(0) });
    const newer = await createThread(pool, { category: 'values', createdAt: getSequentialTime(1) });
    await createThread(pool, { category: 'buying_selling' });

    const ids = await listIds(visitor, '/threads', { category: 'values', limit: 1 });

    expect(ids).toEqual([newer.id, older.id]);
  });

  test('threads of the same instant are each paged once', async ({ pool, visitor }) => {
    const createdAt = getSequentialTime(0);
    const threads = await Promise.all(
      Array.from({ length: 5 }, () => createThread(pool, { createdAt })),
    );

    const ids = await listIds(visitor, '/threads', { limit: 2 });

    expect(ids.sort()).toEqual(getIds(threads).sort());
  });

  test.for([{ category: 'general' }, { title: 'Help' }])(
    '%j is refused',
    async (fields, { member }) => {
      await member
        .post('/threads')
        .send({ ...threadFields, ...fields })
        .expect(400);
    },
  );

  test('the author can delete a thread that has comments', async ({ pool, user, member }) => {
    const thread = await createThread(pool, { author: user });
    await createComment(pool, { thread });

    await member.delete(`/threads/${thread.id}`).expect(204);

    await member.get(`/threads/${thread.id}`).expect(404);
  });
});

describe('comments', () => {
  test('a new comment is counted on its thread', async ({ pool, member, visitor }) => {
    const { id } = await createThread(pool);

    await member.post(`/threads/${id}/comments`).send({ body: 'Lovely.' }).expect(201);

    expect(await listItems(visitor, '/threads')).toMatchObject([{ id, commentCount: 1 }]);
  });

  test('a thread lists its own comments, oldest first', async ({ pool, visitor }) => {
    const thread = await createThread(pool);
    const newer = await createComment(pool, { thread, createdAt: getSequentialTime(1) });
    const older = await createComment(pool, { thread, createdAt: getSequentialTime(0) });
    await createComment(pool);

    const ids = await listIds(visitor, `/threads/${thread.id}/comments`, { limit: 1 });

    expect(ids).toEqual([older.id, newer.id]);
  });

  test('a comment that its author deletes is no longer counted', async ({ pool, user, member }) => {
    const { id, threadId } = await createComment(pool, { author: user });

    await member.delete(`/comments/${id}`).expect(204);

    expect(await getBody(member, `/threads/${threadId}`)).toMatchObject({ commentCount: 0 });
  });

  test('the thread’s author cannot delete another user’s comment', async ({
    pool,
    user,
    member,
  }) => {
    const { id } = await createComment(pool, {
      thread: await createThread(pool, { author: user }),
    });

    await member.delete(`/comments/${id}`).expect(404);
  });
});

describe('the verified mark', () => {
  test('a listed business posts under its name, linked to its profile', async ({
    pool,
    user,
    member,
  }) => {
    const { id, name } = await createBusiness(pool, { owner: user });

    const { body } = await member.post('/threads').send(threadFields);

    expect(body.author).toMatchObject({ displayName: name, business: { id } });
  });

  test('a display name that copies a business gets no mark', async ({ pool, member }) => {
    const { name } = await createBusiness(pool);
    await member.patch('/me').send({ displayName: name }).expect(200);

    const { body } = await member.post('/threads').send(threadFields);

    expect(body.author.business).toBeNull();
  });
});
