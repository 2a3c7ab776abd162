import { queryOptionalRow, queryRow, type Database } from '../../db/query.js';
import type { SessionUser } from '../accounts/sessions.js';
import type { Image } from './schemas.js';

/** An SQL expression for the `Image` of a row of `images` that has the alias `image`. */
export const IMAGE_JSON = `json_build_object('id', image.id, 'kind', image.kind,
  'url', '/images/' || image.id, 'thumbnailUrl', '/images/' || image.id || '?size=thumbnail',
  'width', image.width, 'height', image.height)`;

export interface StoredImage {
  ownerId: string;
  storagePath: string;
  width: number;
  height: number;
}

/** Exactly one id is set, and it matches `kind`. */
interface ImageParent {
  kind: Image['kind'];
  watchId?: string;
  businessId?: string;
  storyId?: string;
}

export async function insertImage(
  database: Database,
  { ownerId, storagePath, width, height }: StoredImage,
  { kind, watchId, businessId, storyId }: ImageParent,
): Promise<Image> {
  const row = await queryRow<{ image: Image }>(
    database,
    `INSERT INTO images AS image
       (owner_id, storage_path, width, height, kind, watch_id, business_id, story_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING ${IMAGE_JSON} AS image`,
    [ownerId, storagePath, width, height, kind, watchId, businessId, storyId],
  );
  return row.image;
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
               OR EXISTS (SELECT FROM visible_stories WHERE id = image.story_id)
             )`,
    },
    [imageId, viewer?.id, viewer?.role === 'moderator'],
  );
}
