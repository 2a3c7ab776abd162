import { DatabaseUnavailableError } from '../../db/errors.js';
import type { Transaction } from '../../db/query.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createFieldError } from '../../http/errors.js';
import { encodeImage } from '../../services/image-encoding.js';
import { deleteImageFilesJob } from './jobs.js';
import { insertImage, type ImageParent, type StoredImage } from './queries.js';
import type { Image } from './schemas.js';

export interface Upload {
  ownerId: string;
  file: Buffer | undefined;
  idempotencyKey?: string;
}

/**
 * Re-encodes and stores `file`, then runs `callback` in a transaction, where it calls
 * `attachImage`. If the transaction rolls back, the files are deleted.
 */
export async function withStoredImage<Result>(
  { imageStorage, pool, rateLimits }: Dependencies,
  { ownerId, file, idempotencyKey }: Upload,
  callback: (transaction: Transaction, storedImage: StoredImage) => Promise<Result>,
): Promise<Result> {
  if (file === undefined) throw createFieldError('file', 'Choose an image.');
  await rateLimits.uploads.consumePoint(ownerId);

  const encodedImage = await encodeImage(file);
  const { width, height } = encodedImage;
  const storagePath = await imageStorage.writeImage(encodedImage);
  let isCommitSent = false;
  try {
    return await withTransaction(pool, async (transaction) => {
      const result = await callback(transaction, {
        ownerId,
        idempotencyKey,
        storagePath,
        width,
        height,
      });
      isCommitSent = true;
      return result;
    });
  } catch (error) {
    // If the connection dropped during COMMIT, the row may exist and needs its files.
    const mayBeCommitted = isCommitSent && error instanceof DatabaseUnavailableError;
    if (!mayBeCommitted) await imageStorage.deleteImage(storagePath);
    throw error;
  }
}

export async function attachImage(
  transaction: Transaction,
  storedImage: StoredImage,
  parent: ImageParent,
): Promise<Image> {
  const row = await insertImage(transaction, storedImage, parent);
  const isRepeatedRequest = row.storagePath !== storedImage.storagePath;
  if (isRepeatedRequest)
    await deleteImageFilesJob.enqueueJob(transaction, { storagePath: storedImage.storagePath });
  return row.image;
}
