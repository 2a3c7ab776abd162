import { z } from 'zod';
import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query.js';
import {
  buildPage,
  decodeCursor,
  getCreationSortKey,
  timeCursorSchema,
  type Page,
} from '../../http/pagination.js';
import { IMAGE_JSON } from '../images/queries.js';
import { buildAuthorJson } from '../posts/authors.js';
import { buildVisibilityCondition } from '../posts/visibility.js';
import type { Story, StoryBody, StoryQuery } from './schemas.js';

const cursorSchema = timeCursorSchema.extend({ isFollowed: z.boolean() });

// In every statement that uses these fragments, $1 is the viewer's id.
const IS_FOLLOWED =
  'EXISTS (SELECT FROM follows WHERE user_id = $1 AND business_id = story.business_id)';
const SELECT_STORIES = `
  SELECT id, business_id AS "businessId", ${buildAuthorJson('story.author_id')} AS author, text,
    (SELECT ${IMAGE_JSON} FROM images image WHERE image.story_id = story.id) AS image,
    ${IS_FOLLOWED} AS "isFollowed", created_at AS "createdAt"
  FROM listed_stories story`;

/** Lists the stories of followed businesses, then the others. Each section is newest first. */
export async function listStories(
  database: Database,
  viewerId: string | null,
  { businessId, cursor, limit }: StoryQuery,
): Promise<Page<Story>> {
  const after = decodeCursor(cursor, cursorSchema);

  function listSection(isFollowed: boolean, rowCount: number): Promise<Story[]> {
    const sectionCursor = after?.isFollowed === isFollowed ? after : null;
    return queryRows(
      database,
      `${SELECT_STORIES}
       WHERE ${buildVisibilityCondition('story', '$1')} AND ${isFollowed ? '' : 'NOT'} ${IS_FOLLOWED}
         AND ($2::uuid IS NULL OR business_id = $2)
         AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
       ORDER BY created_at DESC, id DESC LIMIT $5`,
      [viewerId, businessId, sectionCursor?.time, sectionCursor?.id, rowCount],
    );
  }

  const startsInFollowedSection = viewerId !== null && (after?.isFollowed ?? true);
  const rows = startsInFollowedSection ? await listSection(true, limit + 1) : [];
  if (rows.length <= limit) rows.push(...(await listSection(false, limit + 1 - rows.length)));
  return buildPage(rows, limit, (story) => ({
    ...getCreationSortKey(story),
    isFollowed: story.isFollowed,
  }));
}

export function findOwnStory(
  database: Database,
  authorId: string,
  storyId: string,
): Promise<Story | null> {
  return queryOptionalRow(database, `${SELECT_STORIES} WHERE author_id = $1 AND id = $2`, [
    authorId,
    storyId,
  ]);
}

export function findListedBusiness(
  database: Database,
  userId: string,
): Promise<{ id: string } | null> {
  return queryOptionalRow(database, 'SELECT id FROM listed_businesses WHERE user_id = $1', [
    userId,
  ]);
}

export async function insertStory(
  database: Database,
  businessId: string,
  { text, idempotencyKey }: StoryBody,
): Promise<string> {
  const row = await queryRow<{ id: string }>(
    database,
    `INSERT INTO stories (business_id, idempotency_key, text) VALUES ($1, $2, $3)
     ON CONFLICT (business_id, idempotency_key) DO UPDATE SET idempotency_key = $2
     RETURNING id`,
    [businessId, idempotencyKey, text],
  );
  return row.id;
}

/** Returns null unless the story belongs to the business of `authorId`. */
export function deleteStory(
  database: Database,
  authorId: string,
  storyId: string,
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    `DELETE FROM stories
     WHERE id = $2 AND business_id = (SELECT id FROM businesses WHERE user_id = $1) RETURNING id`,
    [authorId, storyId],
  );
}
