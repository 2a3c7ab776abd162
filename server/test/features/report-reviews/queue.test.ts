import { describe, expect } from 'vitest';
import {
  createComment,
  createContentReport,
  createThread,
  hideTarget,
  toAccountTarget,
} from '../../../dev/factories/community.js';
import { getBody, getIds, listItems } from '../../support/api-reads.js';
import { getSequentialTime } from '../../support/dates.js';
import { decideReports } from '../../support/moderation-actions.js';
import { test } from '../../support/role-fixtures.js';

const QUEUE_PATH = '/moderation/reports';

describe('the report queue', () => {
  test('groups reports by target, with their reasons', async ({ pool, moderator }) => {
    const thread = await createThread(pool);
    await createContentReport(pool, thread, { reason: 'abuse', createdAt: getSequentialTime(0) });
    await createContentReport(pool, thread, { reason: 'fraud', note: 'Stock photos.' });

    expect(await listItems(moderator, QUEUE_PATH)).toMatchObject([
      {
        targetId: thread.id,
        reportCount: 2,
        reports: [{ reason: 'fraud', note: 'Stock photos.' }, { reason: 'abuse' }],
      },
    ]);
  });

  test('lists hidden targets first, then the oldest', async ({ pool, moderator }) => {
    const [newer, older, hidden] = await Promise.all(
      Array.from({ length: 3 }, () => createThread(pool)),
    );
    await createContentReport(pool, newer, { createdAt: getSequentialTime(1) });
    await createContentReport(pool, older, { createdAt: getSequentialTime(0) });
    await hideTarget(pool, hidden);

    const reviews = await listItems(moderator, QUEUE_PATH, { limit: 1 });

    expect(reviews.map((review) => review.targetId)).toEqual(getIds([hidden, older, newer]));
  });

  test('shows a hidden comment with its thread’s title', async ({ pool, moderator }) => {
    const thread = await createThread(pool, { title: 'Selling a Tank' });
    const comment = await createComment(pool, { thread, body: 'Wire me first.' });
    await hideTarget(pool, comment);

    expect(await getBody(moderator, `${QUEUE_PATH}/${comment.id}`)).toMatchObject({
      isHidden: true,
      posts: [{ threadTitle: 'Selling a Tank', text: 'Wire me first.' }],
    });
  });

  test('shows a reported account with its posts', async ({ pool, moderator }) => {
    const { id, author } = await createThread(pool);
    await createContentReport(pool, toAccountTarget(author));

    expect(await getBody(moderator, `${QUEUE_PATH}/${author.id}`)).toMatchObject({
      author: { id: author.id },
      posts: [{ id }],
    });
  });

  test.for(['dismiss', 'remove'])(
    'loses a target after %s',
    async (action, { pool, moderator }) => {
      const thread = await createThread(pool);
      await hideTarget(pool, thread);

      await decideReports(moderator, action, thread).expect(204);

      expect(await listItems(moderator, QUEUE_PATH)).toEqual([]);
    },
  );

  test('loses a post that its author deletes', async ({ pool, user, member, moderator }) => {
    const thread = await createThread(pool, { author: user });
    await hideTarget(pool, thread);

    await member.delete(`/threads/${thread.id}`).expect(204);

    expect(await listItems(moderator, QUEUE_PATH)).toEqual([]);
  });

  test.for([
    ['suspend', 'thread'],
    ['revoke-verification', 'thread'],
    ['remove', 'account'],
    ['revoke-verification', 'account'],
  ])(
    'keeps the reports when %s does not apply to a member’s %s',
    async ([action, targetType], { pool, user, moderator }) => {
      const target = targetType === 'account' ? toAccountTarget(user) : await createThread(pool);
      await createContentReport(pool, target);

      await decideReports(moderator, action, target).expect(409);

      expect(await listItems(moderator, QUEUE_PATH)).toHaveLength(1);
    },
  );
});
