import { executeStatement, type Database } from '../../src/db/query.js';
import type { Thread } from '../../src/features/forum/schemas.js';
import type { ReportBody, TargetType } from '../../src/features/reports/schemas.js';
import { createBusiness, type FactoryBusiness } from './businesses.js';
import { insertRow } from './insert-row.js';
import { createUser, type FactoryUser } from './users.js';

const HIDING_REPORT_COUNT = 3;

/** A post, or an account, which is its own author. */
export interface FactoryTarget {
  type: TargetType;
  id: string;
  author: FactoryUser;
}

interface PostOptions {
  author?: FactoryUser;
  body?: string;
  createdAt?: Date;
}

interface ThreadOptions extends PostOptions {
  category?: Thread['category'];
  title?: string;
}

interface CommentOptions extends PostOptions {
  thread?: { id: string };
}

interface StoryOptions {
  business?: FactoryBusiness;
  text?: string;
  createdAt?: Date;
}

interface ContentReportOptions {
  reporter?: FactoryUser;
  reason?: ReportBody['reason'];
  note?: string;
  createdAt?: Date;
}

export async function createThread(
  database: Database,
  options: ThreadOptions = {},
): Promise<FactoryTarget> {
  const author = options.author ?? (await createUser(database));
  const id = await insertRow(database, 'threads', {
    author_id: author.id,
    category: options.category ?? 'authentication',
    title: options.title ?? 'Is this dial original?',
    body: options.body ?? 'The lume on the hands looks newer than on the markers.',
    created_at: options.createdAt,
  });
  return { type: 'thread', id, author };
}

export async function createComment(
  database: Database,
  options: CommentOptions = {},
): Promise<FactoryTarget & { threadId: string }> {
  const author = options.author ?? (await createUser(database));
  const thread = options.thread ?? (await createThread(database));
  const id = await insertRow(database, 'comments', {
    thread_id: thread.id,
    author_id: author.id,
    body: options.body ?? 'Those are service hands.',
    created_at: options.createdAt,
  });
  return { type: 'comment', id, author, threadId: thread.id };
}

export async function createStory(
  database: Database,
  options: StoryOptions = {},
): Promise<FactoryTarget> {
  const business = options.business ?? (await createBusiness(database));
  const id = await insertRow(database, 'stories', {
    business_id: business.id,
    text: options.text ?? 'New in this week: a 1968 Speedmaster.',
    created_at: options.createdAt,
  });
  return { type: 'story', id, author: business.owner };
}

export function createFollow(
  database: Database,
  user: { id: string },
  business: { id: string },
): Promise<void> {
  return executeStatement(database, 'INSERT INTO follows (user_id, business_id) VALUES ($1, $2)', [
    user.id,
    business.id,
  ]);
}

export function toAccountTarget(user: FactoryUser): FactoryTarget {
  return { type: 'account', id: user.id, author: user };
}

export async function createContentReport(
  database: Database,
  target: FactoryTarget,
  options: ContentReportOptions = {},
): Promise<void> {
  const reporter = options.reporter ?? (await createUser(database));
  await insertRow(database, 'content_reports', {
    reporter_id: reporter.id,
    target_type: target.type,
    target_id: target.id,
    author_id: target.author.id,
    reason: options.reason ?? 'spam',
    note: options.note,
    created_at: options.createdAt,
  });
}

/** Creates as many open reports as it takes to hide `target`, each from a new user. */
export async function hideTarget(database: Database, target: FactoryTarget): Promise<void> {
  for (let index = 0; index < HIDING_REPORT_COUNT; index += 1) {
    await createContentReport(database, target);
  }
}
