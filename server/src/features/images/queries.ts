import { executeStatement, queryOptionalRow, queryRow, type Database } from '../../db/query.js';
import type { SessionUser } from '../accounts/sessions.js';
import { buildVisibilityCondition } from '../posts/visibility.js';
import type { Image } from './schemas.js';

/** An SQL expression for the `Image` of a row of `images` that has the alias `image`. */
export const IMAGE_JSON = `json_build_object('id', image.id, 'kind', image.kind,
  'url', '/images/' || image.id, 'thumbnailUrl', '/images/' || image.id || '?size=thumbnail',
  'width', image.width, 'height', image.height)`;

/** An SQL expression for the images that satisfy `condition`, in upload order. */
export function buildImageListJson(condition: string): string {
  return `(SELECT coalesce(json_agg(${IMAGE_JSON} ORDER BY image.created_at), '[]')
    FROM images image WHERE ${condition})`;
}

/** An SQL expression for the logo of a row of `businesses` that has the alias `business`. */
export const LOGO_JSON = `(SELECT ${IMAGE_JSON} FROM images image
  WHERE image.business_id = business.id AND image.kind = 'logo')`;

export interface StoredImage {
  ownerId: string;
  idempotencyKey?: string;
  storagePath: string;
  width: number;
  height: number;
}

/** Exactly one id is set, and it matches `kind`. */
export interface ImageParent {
  kind: Image['kind'];
  watchId?: string;
  businessId?: string;
  storyId?: string;
}

/** If the owner already has an image with this idempotency key, returns that image instead. */
export function insertImage(
  database: Database,
  { ownerId, idempotencyKey, storagePath, width, height }: StoredImage,
  { kind, watchId, businessId, storyId }: ImageParent,
): Promise<{ image: Image; storagePath: string }> {
  return queryRow(
    database,
    `INSERT INTO images AS image (owner_id, idempotency_key, storage_path, width, height, kind,
       watch_id, business_id, story_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (owner_id, idempotency_key) DO UPDATE SET idempotency_key = $2
     RETURNING ${IMAGE_JSON} AS image, storage_path AS "storagePath"`,
    [ownerId, idempotencyKey, storagePath, width, height, kind, watchId, businessId, storyId],
  );
}

export function deleteImage(database: Database, imageId: string): Promise<void> {
  return executeStatement(database, 'DELETE FROM images WHERE id = $1', [imageId]);
}

/**
 * The access rule for every image. Its owner and moderators can read it. A logo is public while its
 * business is listed, and a story image while its story is visible.
 */
export function findReadableImage(
  database: Database,
  imageId: string,
  viewer: SessionUser | null,
): Promise<{ storagePath: string } | null> {
  return queryOptionalRow(
    database,
    {
      name: 'find_readable_image',
      text: `SELECT storage_path AS "storagePath" FROM images image
             WHERE id = $1 AND (
               owner_id = $2 OR $3
               OR (kind = 'logo' AND EXISTS (SELECT FROM listed_businesses WHERE id = image.business_id))
               OR EXISTS (SELECT FROM listed_stories story
                          WHERE id = image.story_id AND ${buildVisibilityCondition('story', '$2')})
             )`,
    },
    [imageId, viewer?.id, viewer?.role === 'moderator'],
  );
}
