import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../http/errors.js';
import type { EncodedImage } from './image-encoding.js';

export const IMAGE_SIZES = ['full', 'thumbnail'] as const;
type ImageSize = (typeof IMAGE_SIZES)[number];

export interface ImageStorage {
  /** Writes every size of `image`, or none, and returns its storage path. */
  writeImage(image: EncodedImage): Promise<string>;
  readImage(storagePath: string, size: ImageSize): Promise<Buffer>;
  deleteImage(storagePath: string): Promise<void>;
}

export function createImageStorage(storageDirectory: string): ImageStorage {
  function getFilePath(storagePath: string, size: ImageSize): string {
    return path.join(storageDirectory, `${storagePath}.${size}.jpg`);
  }

  async function deleteImage(storagePath: string): Promise<void> {
    await Promise.all(
      IMAGE_SIZES.map((size) => rm(getFilePath(storagePath, size), { force: true })),
    );
  }

  async function writeImage(image: EncodedImage): Promise<string> {
    const fileName = randomUUID();
    const subdirectory = fileName.slice(0, 2);
    const storagePath = `${subdirectory}/${fileName}`;
    try {
      await mkdir(path.join(storageDirectory, subdirectory), { recursive: true, mode: 0o700 });
      for (const size of IMAGE_SIZES) {
        await writeFile(getFilePath(storagePath, size), image[size], { flush: true });
      }
      return storagePath;
    } catch (error) {
      // The cleanup can fail for the same cause as the write, which is the error to report.
      await Promise.allSettled([deleteImage(storagePath)]);
      throw new ApiError('storage_unavailable', { cause: error });
    }
  }

  async function readImage(storagePath: string, size: ImageSize): Promise<Buffer> {
    try {
      return await readFile(getFilePath(storagePath, size));
    } catch (error) {
      throw new ApiError('storage_unavailable', {
        message: 'We couldn’t load this photo. Try again shortly.',
        cause: error,
      });
    }
  }

  return { writeImage, readImage, deleteImage };
}
