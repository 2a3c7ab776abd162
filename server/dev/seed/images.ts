import sharp from 'sharp';
import {
  insertImage,
  type ImageParent,
  type StoredImage,
} from '../../src/features/images/queries.js';
import { encodeImage } from '../../src/services/image-encoding.js';
import type { ImageStorage } from '../../src/services/image-storage.js';
import type { SeedContext } from './context.js';

export interface SeedImage extends ImageParent {
  ownerId: string;
  svg: string;
}

async function writeImageFiles(
  imageStorage: ImageStorage,
  { ownerId, svg }: SeedImage,
): Promise<StoredImage> {
  // encodeImage rejects SVG. As the intermediate format, JPEG is faster than PNG.
  const jpeg = await sharp(Buffer.from(svg))
    .jpeg({ quality: 98, optimizeCoding: false })
    .toBuffer();
  const image = await encodeImage(jpeg);
  const storagePath = await imageStorage.writeImage(image);
  return { ownerId, storagePath, width: image.width, height: image.height };
}

/** Rasterizes `images` concurrently, then inserts them in array order, which the API preserves. */
export async function storeImages(
  { transaction, imageStorage }: SeedContext,
  images: SeedImage[],
): Promise<void> {
  const results = await Promise.all(
    images.map(async (image) => ({
      image,
      storedImage: await writeImageFiles(imageStorage, image),
    })),
  );
  for (const { image, storedImage } of results) await insertImage(transaction, storedImage, image);
}
