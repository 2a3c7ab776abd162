import type { Dependencies } from '../../dependencies.js';
import { ApiError, requireResource } from '../../http/errors.js';
import type { SessionUser } from '../accounts/sessions.js';
import { attachImage, withStoredImage, type Upload } from '../images/service.js';
import { authorizePost } from '../posts/authorization.js';
import { findListedBusiness, findOwnStory, insertStory } from './queries.js';
import type { Story, StoryBody } from './schemas.js';

function insertStoryWithImage(
  dependencies: Dependencies,
  businessId: string,
  body: StoryBody,
  upload: Upload,
): Promise<string> {
  return withStoredImage(dependencies, upload, async (transaction, storedImage) => {
    const storyId = await insertStory(transaction, businessId, body);
    await attachImage(transaction, storedImage, { kind: 'story', storyId });
    return storyId;
  });
}

export async function createStory(
  dependencies: Dependencies,
  user: SessionUser,
  body: StoryBody,
  file: Buffer | undefined,
): Promise<Story> {
  const { pool } = dependencies;
  await authorizePost(dependencies, user);
  const business = await findListedBusiness(pool, user.id);
  if (business === null) throw new ApiError('listing_required');

  const upload = { ownerId: user.id, file, idempotencyKey: body.idempotencyKey };
  const storyId = file
    ? await insertStoryWithImage(dependencies, business.id, body, upload)
    : await insertStory(pool, business.id, body);
  return requireResource(await findOwnStory(pool, user.id, storyId));
}
