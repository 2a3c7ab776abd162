import type { Transaction } from '../../db/query.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import type { OwnedResourceKey } from '../../http/ownership.js';
import { assertTransitionAllowed } from '../../utils/lifecycle.js';
import { deleteImage } from '../images/queries.js';
import type { Image } from '../images/schemas.js';
import { attachImage, withStoredImage } from '../images/service.js';
import { BUSINESS_TRANSITIONS } from './lifecycle.js';
import type { DocumentBody } from './schemas.js';
import { lockOwnBusiness } from './service.js';

const MAX_IMAGES_PER_DOCUMENT = 3;

export function addDocument(
  dependencies: Dependencies,
  key: OwnedResourceKey,
  { kind, idempotencyKey }: DocumentBody,
  file: Buffer | undefined,
): Promise<Image> {
  const upload = { ownerId: key.ownerId, file, idempotencyKey };
  return withStoredImage(dependencies, upload, async (transaction, storedImage) => {
    const business = await lockOwnBusiness(transaction, key);
    assertTransitionAllowed(BUSINESS_TRANSITIONS.editApplication, business.status);

    const image = await attachImage(transaction, storedImage, { kind, businessId: business.id });
    const otherImages = business.documents.filter(
      (document) => document.kind === kind && document.id !== image.id,
    );
    if (otherImages.length >= MAX_IMAGES_PER_DOCUMENT) {
      throw new ApiError('image_limit_reached', {
        message: `A document can have at most ${MAX_IMAGES_PER_DOCUMENT} photos.`,
      });
    }
    return image;
  });
}

export function deleteDocument(
  { pool }: Dependencies,
  key: OwnedResourceKey,
  imageId: string,
): Promise<void> {
  return withTransaction(pool, async (transaction) => {
    const business = await lockOwnBusiness(transaction, key);
    assertTransitionAllowed(BUSINESS_TRANSITIONS.editApplication, business.status);
    if (business.documents.some((document) => document.id === imageId))
      await deleteImage(transaction, imageId);
  });
}

async function clearLogo(transaction: Transaction, key: OwnedResourceKey): Promise<void> {
  const business = await lockOwnBusiness(transaction, key);
  assertTransitionAllowed(BUSINESS_TRANSITIONS.editProfile, business.status);
  if (business.logo) await deleteImage(transaction, business.logo.id);
}

export function replaceLogo(
  dependencies: Dependencies,
  key: OwnedResourceKey,
  file: Buffer | undefined,
): Promise<Image> {
  return withStoredImage(
    dependencies,
    { ownerId: key.ownerId, file },
    async (transaction, storedImage) => {
      await clearLogo(transaction, key);
      return attachImage(transaction, storedImage, { kind: 'logo', businessId: key.id });
    },
  );
}

export function deleteLogo({ pool }: Dependencies, key: OwnedResourceKey): Promise<void> {
  return withTransaction(pool, (transaction) => clearLogo(transaction, key));
}
