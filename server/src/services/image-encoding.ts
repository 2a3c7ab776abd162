import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../http/errors.js';

const MAX_MEGAPIXELS = 50;
const FULL_EDGE_PIXELS = 2048;
const THUMBNAIL_EDGE_PIXELS = 720;

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/** One encoding at a time bounds memory, and leaves CPU time for checks and a thread for file reads. */
const limitConcurrency = pLimit(1);

export interface EncodedImage {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

function throwInvalidImage(): never {
  throw new ApiError('invalid_image');
}

async function encodeJpeg(
  input: Buffer,
  edgePixels: number,
): Promise<{ data: Buffer; width: number; height: number }> {
  const { data, info } = await sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidImage);
  return { data, width: info.width, height: info.height };
}

/** Re-encodes `upload` as upright JPEGs. sharp writes no metadata, so EXIF and GPS are removed. */
export async function encodeImage(upload: Buffer): Promise<EncodedImage> {
  if (upload.length === 0) throwInvalidImage();
  // `metadata` reads the header only, so the size is checked before any pixel is decoded.
  const metadata = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) throwInvalidImage();
  if (metadata.width * metadata.height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ApiError('payload_too_large', {
      message: `The image is larger than ${MAX_MEGAPIXELS} megapixels.`,
    });
  }

  return limitConcurrency(async () => {
    const full = await encodeJpeg(upload, FULL_EDGE_PIXELS);
    const thumbnail = await encodeJpeg(full.data, THUMBNAIL_EDGE_PIXELS);
    return { full: full.data, thumbnail: thumbnail.data, width: full.width, height: full.height };
  });
}
