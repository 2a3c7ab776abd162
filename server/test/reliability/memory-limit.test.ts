import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { createWatch } from '../../dev/factories/watches.js';
import { uploadProof } from '../support/api-actions.js';
import { createServerClient } from '../support/client.js';
import { test } from './fixtures.js';

const MAX_MEMORY_MEGABYTES = 1024;
const PROGRESSIVE_FRAME_MARKER = Buffer.from([0xff, 0xc2]);

/** A file under 1 kB. To decode a progressive JPEG, libjpeg allocates the whole declared frame. */
async function createOversizedJpeg(edgePixels: number) {
  const file = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'gray' } })
    .jpeg({ progressive: true })
    .toBuffer();
  const frameOffset = file.indexOf(PROGRESSIVE_FRAME_MARKER);
  file.writeUInt16BE(edgePixels, frameOffset + 5);
  file.writeUInt16BE(edgePixels, frameOffset + 7);
  return file;
}

describe(`a server that is limited to ${MAX_MEMORY_MEGABYTES} MB`, () => {
  test('refuses small files that decode to huge images', async ({ pool, spawnServer }) => {
    const serverProcess = spawnServer({ maxMemoryMegabytes: MAX_MEMORY_MEGABYTES });
    const watch = await createWatch(pool);
    const client = createServerClient(await serverProcess.waitForListening(), watch.owner);
    const files = await Promise.all([7_072, 16_000, 60_000].map(createOversizedJpeg));

    const responses = await Promise.all(files.map((file) => uploadProof(client, watch, file)));

    expect(responses.map(({ status, body }) => [status, body.error.message])).toEqual(
      files.map(() => [413, 'The image is larger than 50 megapixels.']),
    );
    await uploadProof(client, watch).expect(201);
  });
});
