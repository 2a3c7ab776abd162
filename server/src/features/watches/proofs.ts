import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import type { OwnedResourceKey } from '../../http/ownership.js';
import { assertTransitionAllowed } from '../../utils/lifecycle.js';
import { deleteImage } from '../images/queries.js';
import type { Image } from '../images/schemas.js';
import { attachImage, withStoredImage } from '../images/service.js';
import { WATCH_TRANSITIONS } from './lifecycle.js';
import { lockOwnWatch } from './ownership.js';
import type { ProofBody } from './schemas.js';

const MAX_PROOF_COUNT = 5;

export function addProof(
  dependencies: Dependencies,
  key: OwnedResourceKey,
  { kind, idempotencyKey }: ProofBody,
  file: Buffer | undefined,
): Promise<Image> {
  const upload = { ownerId: key.ownerId, file, idempotencyKey };
  return withStoredImage(dependencies, upload, async (transaction, storedImage) => {
    const watch = await lockOwnWatch(transaction, key);
    assertTransitionAllowed(WATCH_TRANSITIONS.edit, watch.status);

    const image = await attachImage(transaction, storedImage, { kind, watchId: watch.id });
    const otherProofs = watch.proofs.filter((proof) => proof.id !== image.id);
    if (otherProofs.length >= MAX_PROOF_COUNT) {
      throw new ApiError('image_limit_reached', {
        message: `A watch can have at most ${MAX_PROOF_COUNT} proof photos.`,
      });
    }
    return image;
  });
}

export function deleteProof(
  { pool }: Dependencies,
  key: OwnedResourceKey,
  imageId: string,
): Promise<void> {
  return withTransaction(pool, async (transaction) => {
    const watch = await lockOwnWatch(transaction, key);
    assertTransitionAllowed(WATCH_TRANSITIONS.edit, watch.status);
    if (watch.proofs.some((proof) => proof.id === imageId)) await deleteImage(transaction, imageId);
  });
}
