import { once } from 'node:events';
import { gzipSync } from 'node:zlib';
import { describe, expect } from 'vitest';
import { createThread } from '../../dev/factories/community.js';
import { createUser } from '../../dev/factories/users.js';
import { subscribeToLedger } from '../reliability/ledger-subscription.js';
import { createServerClient } from '../support/client.js';
import { test } from './fixtures.js';
import { getOperation, sendRequest } from './operations.js';
import { prepareRequest } from './requests/index.js';
import { JPEG_FILE } from './requests/request-factory.js';

const MAX_JSON_BYTES = 100 * 1024;
const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

describe('size limits', () => {
  test.for([
    { byteCount: MAX_JSON_BYTES, status: 204 },
    { byteCount: MAX_JSON_BYTES + 1, status: 413, message: 'The request is larger than 100 kB.' },
  ])(
    'a JSON body of $byteCount bytes gives $status',
    async ({ byteCount, status, message }, { sharedServer }) => {
      const text = '{"email":"owner@lugmark.test"}'.padEnd(byteCount);

      const { body } = await createServerClient(sharedServer)
        .post('/auth/reset')
        .type('json')
        .send(text)
        .expect(status);

      expect(body.error?.message).toBe(message);
    },
  );

  test('the JSON limit applies after decompression', async ({ sharedServer }) => {
    const { status } = await fetch(`${sharedServer.url}/auth/reset`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: gzipSync('{}'.padEnd(MAX_JSON_BYTES * 100)),
    });

    expect(status).toBe(413);
  });

  test.for([
    { byteCount: MAX_FILE_BYTES, status: 201 },
    { byteCount: MAX_FILE_BYTES + 1, status: 413, message: 'The image is larger than 10 MB.' },
  ])(
    'a file of $byteCount bytes gives $status',
    async ({ byteCount, status, message }, { sharedServer }) => {
      const operation = getOperation('addProof');
      const { input, user } = await prepareRequest(sharedServer, operation);
      const file = Buffer.concat([JPEG_FILE], byteCount);

      const { body } = await sendRequest(sharedServer, operation, { ...input, file }, user).expect(
        status,
      );

      expect(body.error?.message).toBe(message);
    },
  );

  test.for([
    { length: 7, status: 400, message: 'The password needs at least 8 characters.' },
    { length: 8, status: 201 },
    { length: 128, status: 201 },
    { length: 129, status: 400, message: 'The password can have at most 128 characters.' },
  ])(
    'a password of $length characters gives $status',
    async ({ length, status, message }, { sharedServer }) => {
      const account = {
        email: `${length}@lugmark.test`,
        displayName: 'Robin',
        password: 'x'.repeat(length),
      };

      const { body } = await createServerClient(sharedServer)
        .post('/auth/signup')
        .send(account)
        .expect(status);

      expect(body.error?.message).toBe(message);
    },
  );

  test.for([
    { name: 'limit', maximum: '100', excess: '101' },
    { name: 'q', maximum: 'x'.repeat(100), excess: 'x'.repeat(101) },
  ])(
    'the parameter $name is limited to 100',
    async ({ name, maximum, excess }, { sharedServer }) => {
      const client = createServerClient(sharedServer);
      await client.get(`/ledger?${name}=${maximum}`).expect(200);

      const { body } = await client.get(`/ledger?${name}=${excess}`).expect(400);

      expect(body.error.fieldErrors[name]).toContain('100');
    },
  );

  test('a page has 20 items by default', async ({ sharedServer }) => {
    const { pool } = sharedServer.dependencies;
    const author = await createUser(pool);
    await Promise.all(Array.from({ length: 21 }, () => createThread(pool, { author })));

    const { body } = await createServerClient(sharedServer).get('/threads');

    expect(body.items).toHaveLength(20);
  });

  test('a large WebSocket message closes its connection', async ({ sharedServer }) => {
    const { socket } = await subscribeToLedger(sharedServer);

    socket.send('x'.repeat(1_000));

    expect((await once(socket, 'close'))[0]).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
  });
});
