import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { createBusiness } from '../../dev/factories/businesses.js';
import { createServerClient } from '../support/client.js';
import { test } from './fixtures.js';
import { isMultipart, operations, sendRequest } from './operations.js';
import { prepareRequest } from './requests/index.js';
import { JPEG_FILE } from './requests/request-factory.js';

const SEED = 20270110;

describe('a JSON body', () => {
  const jsonOperations = operations.filter(
    (operation) => operation.requestBody && !isMultipart(operation),
  );

  test.for(jsonOperations)(
    '$operationId refuses truncated JSON',
    async (operation, { sharedServer }) => {
      const { input, user } = await prepareRequest(sharedServer, operation);

      const { body } = await sendRequest(sharedServer, operation, { params: input.params }, user)
        .type('json')
        .send(JSON.stringify(input.body).slice(0, -1))
        .expect(400);

      expect(body.error.message).toBe('The request body is not valid JSON.');
    },
  );

  test.for([
    { description: 'an array', text: '[]' },
    { description: 'null', text: 'null' },
    { description: 'deep nesting', text: `{"email":${'['.repeat(40_000)}${']'.repeat(40_000)}}` },
    { description: 'another media type', headers: { 'Content-Type': 'text/plain' } },
    {
      description: 'an unknown charset',
      headers: { 'Content-Type': 'application/json; charset=x' },
    },
    { description: 'an unknown encoding', headers: { 'Content-Encoding': 'x' } },
    { description: 'invalid gzip', headers: { 'Content-Encoding': 'gzip' } },
  ])('$description gives 400', async ({ text = '{}', headers = {} }, { sharedServer }) => {
    await createServerClient(sharedServer)
      .post('/auth/reset')
      .type('json')
      .set(headers)
      .send(text)
      .expect(400);
  });
});

describe('a multipart body', () => {
  test.for(operations.filter(isMultipart))(
    '$operationId refuses a damaged image',
    async (operation, { sharedServer }) => {
      const { input, user } = await prepareRequest(sharedServer, operation);
      const damagedFiles = fc.oneof(
        fc.uint8Array().map((bytes) => Buffer.from(bytes)),
        fc.nat(JPEG_FILE.length - 20).map((byteCount) => JPEG_FILE.subarray(0, byteCount)),
      );
      const svgFile = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

      await fc.assert(
        fc.asyncProperty(damagedFiles, async (file) => {
          const { body } = await sendRequest(sharedServer, operation, { ...input, file }, user);
          expect(body.error?.code).toBe('invalid_image');
        }),
        { seed: SEED, numRuns: 10, examples: [[Buffer.alloc(0)], [svgFile]] },
      );
    },
  );

  function buildPart(disposition: string) {
    return `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\nvalue\r\n`;
  }

  test.for([
    { description: 'no boundary', contentType: 'multipart/form-data', text: 'value' },
    { description: 'no closing boundary', text: buildPart('name="file"; filename="a.jpg"') },
    { description: 'a field without a name', text: `${buildPart('name=""')}--b--` },
    { description: 'a huge array index', text: `${buildPart('name="text[4294967294]"')}--b--` },
    { description: 'a file in another field', text: `${buildPart('name="a"; filename="a"')}--b--` },
    { description: 'too many fields', text: `${buildPart('name="text"').repeat(50)}--b--` },
  ])('$description gives 400', async ({ contentType, text }, { sharedServer }) => {
    const { owner } = await createBusiness(sharedServer.dependencies.pool);

    await createServerClient(sharedServer, owner)
      .post('/stories')
      .set('Content-Type', contentType ?? 'multipart/form-data; boundary=b')
      .send(text)
      .expect(400);
  });
});

describe('a URL', () => {
  test('invalid percent-encoding gives 400', async ({ sharedServer }) => {
    const { body } = await createServerClient(sharedServer).get('/ledger/%E0%A4%A').expect(400);

    expect(body.error.message).toContain('invalid encoding');
  });

  test('an unknown path gives 404', async ({ sharedServer }) => {
    const { body } = await createServerClient(sharedServer).get('/unknown').expect(404);

    expect(body.error.code).toBe('not_found');
  });
});
