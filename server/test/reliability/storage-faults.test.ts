import { rm, writeFile } from 'node:fs/promises';
import { describe, expect, vi } from 'vitest';
import { createBusiness } from '../../dev/factories/businesses.js';
import { createWatch } from '../../dev/factories/watches.js';
import { postStoryWithImage, uploadProof } from '../support/api-actions.js';
import { test } from '../support/fixtures.js';
import { listStoredFiles } from '../support/images.js';
import type { TestServer } from '../support/test-server.js';

vi.mock('node:fs/promises', { spy: true });

/** Puts a file at the directory's path. Unlike a permission change, this also stops root. */
async function makeStorageUnwritable(server: TestServer) {
  const { STORAGE_DIRECTORY } = server.dependencies.config;
  await rm(STORAGE_DIRECTORY, { recursive: true });
  await writeFile(STORAGE_DIRECTORY, '');
}

describe('unwritable storage', () => {
  test('an upload gives 503 and adds no proof', async ({ pool, server, createClient }) => {
    const watch = await createWatch(pool);
    await makeStorageUnwritable(server);

    const { status, body } = await uploadProof(createClient(watch.owner), watch);

    expect([status, body.error.code]).toEqual([503, 'storage_unavailable']);
    expect((await createClient(watch.owner).get(`/watches/${watch.id}`)).body.proofs).toEqual([]);
  });

  test('a story is not posted without its image', async ({ pool, server, createClient }) => {
    const client = createClient((await createBusiness(pool)).owner);
    await makeStorageUnwritable(server);

    await postStoryWithImage(client).expect(503);

    expect((await client.get('/stories')).body.items).toEqual([]);
  });

  test('a disk that fills during an upload keeps no file', async ({
    pool,
    server,
    createClient,
  }) => {
    const watch = await createWatch(pool);
    const fileSystem = await vi.importActual<typeof import('node:fs/promises')>('node:fs/promises');
    vi.mocked(writeFile)
      .mockImplementationOnce(fileSystem.writeFile)
      .mockRejectedValueOnce(new Error('ENOSPC: no space left on device'));

    const { status } = await uploadProof(createClient(watch.owner), watch);

    expect(status).toBe(503);
    expect(await listStoredFiles(server)).toEqual([]);
  });
});

describe('unreadable storage', () => {
  test('a download gives 503', async ({ pool, server, createClient }) => {
    const watch = await createWatch(pool);
    const { body: image } = await uploadProof(createClient(watch.owner), watch);
    await rm(server.dependencies.config.STORAGE_DIRECTORY, { recursive: true });

    const { body } = await createClient(watch.owner).get(image.url).expect(503);

    expect(body.error.code).toBe('storage_unavailable');
  });
});
