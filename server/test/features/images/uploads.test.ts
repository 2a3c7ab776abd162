import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { createWatch, type FactoryWatch } from '../../../dev/factories/watches.js';
import { uploadProof } from '../../support/api-actions.js';
import type { Client } from '../../support/client.js';
import { createJpeg, listStoredFiles } from '../../support/images.js';
import { test as baseTest } from '../../support/role-fixtures.js';

const FORMATS = ['jpeg', 'png', 'webp'] as const;
const ROTATE_CLOCKWISE_ORIENTATION = 6;

const test = baseTest.extend<{ watch: FactoryWatch }>({
  watch: async ({ pool, user }, use) => use(await createWatch(pool, { owner: user })),
});

/** A 200 × 100 image whose left half is black and whose right half is white. */
function createLandscape() {
  return sharp({ create: { width: 100, height: 100, channels: 3, background: 'black' } }).extend({
    right: 100,
    background: 'white',
  });
}

async function downloadImage(client: Client, url: string) {
  const { body } = await client.get(url).expect(200).expect('Content-Type', 'image/jpeg');
  return sharp(body);
}

describe('an accepted upload', () => {
  test.for(FORMATS)('in %s is served as a JPEG', async (format, { member, watch }) => {
    const file = await createLandscape().toFormat(format).toBuffer();

    const { body } = await uploadProof(member, watch, file).expect(201);

    const image = await downloadImage(member, body.url);
    expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 200, height: 100 });
  });

  test.for(['url', 'thumbnailUrl'])(
    'has no GPS data at its %s',
    async (urlField, { member, watch }) => {
      const file = await createLandscape()
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
        .jpeg()
        .toBuffer();
      expect(await sharp(file).metadata()).toHaveProperty('exif');

      const { body } = await uploadProof(member, watch, file).expect(201);

      const image = await downloadImage(member, body[urlField]);
      expect(await image.metadata()).not.toHaveProperty('exif');
    },
  );

  test.for(['url', 'thumbnailUrl'])('is upright at its %s', async (urlField, { member, watch }) => {
    const file = await createLandscape()
      .withMetadata({ orientation: ROTATE_CLOCKWISE_ORIENTATION })
      .jpeg()
      .toBuffer();

    const { body } = await uploadProof(member, watch, file).expect(201);

    const image = await downloadImage(member, body[urlField]);
    const { data, info } = await image.grayscale().raw().toBuffer({ resolveWithObject: true });
    const topRightBrightness = data[info.width - 1];
    expect(info).toMatchObject({ width: 100, height: 200 });
    expect(topRightBrightness).toBeLessThan(10);
  });

  test('has a smaller thumbnail', async ({ member, watch }) => {
    const file = await createJpeg({ width: 1600, height: 1200 });

    const { body } = await uploadProof(member, watch, file).expect(201);

    const thumbnail = await downloadImage(member, body.thumbnailUrl);
    expect((await thumbnail.metadata()).width).toBeLessThan(body.width);
  });
});

describe('a refused upload', async () => {
  const invalidFiles: Record<string, Buffer> = {
    text: Buffer.from('not an image'),
    'an empty file': Buffer.alloc(0),
    'an SVG': Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'a GIF': await createLandscape().gif().toBuffer(),
  };
  for (const format of FORMATS) {
    const file = await createLandscape().toFormat(format).toBuffer();
    invalidFiles[`a truncated ${format}`] = file.subarray(0, -40);
  }

  test.for(Object.entries(invalidFiles))(
    'of %s leaves nothing on disk',
    async ([, file], { member, server, watch }) => {
      const { body } = await uploadProof(member, watch, file).expect(400);

      expect(body.error.code).toBe('invalid_image');
      expect(await listStoredFiles(server)).toEqual([]);
    },
  );

  test('to another user’s watch leaves nothing on disk', async ({ pool, member, server }) => {
    await uploadProof(member, await createWatch(pool)).expect(404);

    expect(await listStoredFiles(server)).toEqual([]);
  });

  test('without a file names that field', async ({ member, watch }) => {
    const { body } = await member.post(`/watches/${watch.id}/proofs`).field('kind', 'photo');

    expect(body.error.fieldErrors).toHaveProperty('file');
  });
});
