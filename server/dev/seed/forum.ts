import { addMilliseconds } from 'date-fns/addMilliseconds';
import { milliseconds } from 'date-fns/milliseconds';
import { insertRow } from '../factories/insert-row.js';
import { getRequiredValue, type SeedContext } from './context.js';
import { THREADS_BY_CATEGORY } from './data/threads/index.js';
import type { SeedThread } from './data/types.js';
import { getPastDate } from './dates.js';
import { insertReports } from './reports.js';

const MAX_COMMENT_INTERVAL_MS = milliseconds({ hours: 2 });

/** Spaces the comments evenly after the thread's creation, with the last one still in the past. */
async function insertComments(
  context: SeedContext,
  threadId: string,
  { age, comments }: SeedThread,
): Promise<void> {
  const intervalMs = Math.min(milliseconds(age) / (comments.length + 1), MAX_COMMENT_INTERVAL_MS);
  for (const [index, [author, body, reports]] of comments.entries()) {
    const authorId = getRequiredValue(context.accounts, author).id;
    const id = await insertRow(context.transaction, 'comments', {
      thread_id: threadId,
      author_id: authorId,
      body,
      created_at: addMilliseconds(getPastDate(age), (index + 1) * intervalMs),
    });
    await insertReports(context, { type: 'comment', id, authorId }, reports);
  }
}

export async function seedForum(context: SeedContext): Promise<void> {
  for (const [category, threads] of Object.entries(THREADS_BY_CATEGORY)) {
    for (const thread of threads) {
      const authorId = getRequiredValue(context.accounts, thread.author).id;
      const id = await insertRow(context.transaction, 'threads', {
        author_id: authorId,
        category,
        title: thread.title,
        body: thread.body,
        created_at: getPastDate(thread.age),
      });
      await insertReports(context, { type: 'thread', id, authorId }, thread.reports);
      await insertComments(context, id, thread);
    }
  }
}
