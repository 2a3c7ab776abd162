import { DatabaseUnavailableError } from '../../db/errors.js';
import type { Transaction } from '../../db/query.js';
import { withTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createFieldError } from '../../http/errors.js';
import { encodeImage } from '../../services/image-encoding.js';
import type { StoredImage } from './queries.js';

interface Upload {
  ownerId: string;
  file: Buffer | undefined;
}

/**
 * Re-encodes and stores `file`, then runs `callback` in a transaction, where it calls
 * `insertImage`. If the transaction rolls back, the files are deleted.
 */
export async function withStoredImage<Result>(
  { imageStorage, pool, rateLimits }: Dependencies,
  { ownerId, file }: Upload,
  callback: (transaction: Transaction, image: StoredImage) => Promise<Result>,
): Promise<Result> {
  if (file === undefined) throw createFieldError('file', 'Choose an image.');
  await rateLimits.uploads.consumePoint(ownerId);

  const image = await encodeImage(file);
  const storagePath = await imageStorage.writeImage(image);
  let isCommitSent = false;
  try {
    return await withTransaction(pool, async (transaction) => {
      const result = await callback(transaction, {
        ownerId,
        storagePath,
        width: image.width,
        height: image.height,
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
