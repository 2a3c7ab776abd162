import { Ajv2020 } from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import type { Response } from 'supertest';
import { describe, expect, vi } from 'vitest';
import { createUser } from '../../dev/factories/users.js';
import { createStolenWatch, createVerifiedWatch } from '../../dev/factories/watches.js';
import { routes } from '../../src/features/routes.js';
import { subscribeToLedger } from '../reliability/ledger-subscription.js';
import { sendTheftReport } from '../reliability/requests.js';
import { test } from './fixtures.js';
import {
  getOperation,
  OPENAPI_JSON,
  operations,
  sendRequest,
  type Operation,
} from './operations.js';
import { prepareRequest } from './requests/index.js';

/** The document with closed object schemas, so that an undeclared property is a violation. */
const { paths, components } = JSON.parse(OPENAPI_JSON, (_key, value) =>
  value?.type && value.properties ? { additionalProperties: false, ...value } : value,
);

const ajv = addFormats(new Ajv2020({ allErrors: true, strict: false }));

function listViolations(schema: object, value: unknown) {
  return ajv.validate({ ...schema, components }, value) ? [] : ajv.errors;
}

function expectDeclaredResponse({ path, method }: Operation, response: Response) {
  const { content } = paths[path][method].responses[response.ok ? response.status : 'default'];
  if (!content) return expect(response.text).toBe('');

  expect(Object.keys(content)).toContain(response.type);
  if (response.type === 'application/json') {
    expect(listViolations(content[response.type].schema, response.body)).toEqual([]);
  }
}

describe('openapi.json', () => {
  test('declares every route of the server', () => {
    expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
      routes.map(({ contract }) => contract.operationId).sort(),
    );
  });

  test('is violated by an undeclared property', () => {
    const event = { type: 'resync', serial: 'AB1234CD' };

    expect(listViolations(components.schemas.LedgerEvent, event)).not.toEqual([]);
  });

  test.for(operations)(
    'describes the result of $operationId',
    async (operation, { sharedServer }) => {
      const { input, user } = await prepareRequest(sharedServer, operation);

      const response = await sendRequest(sharedServer, operation, input, user);

      expect(Object.keys(operation.responses)).toContain(String(response.status));
      expectDeclaredResponse(operation, response);
    },
  );

  test('describes each kind of check result', async ({ sharedServer }) => {
    const operation = getOperation('checkWatch');
    const verified = await createVerifiedWatch(sharedServer.dependencies.pool);
    const stolen = await createStolenWatch(sharedServer.dependencies.pool);

    for (const query of [
      { brand: 'Brietling', serial: verified.serial },
      { brand: verified.brand, serial: verified.serial },
      { code: 'ABCDEFGH23' },
      { code: stolen.code },
      { code: verified.code, serial: stolen.serial },
    ]) {
      expectDeclaredResponse(
        operation,
        await sendRequest(sharedServer, operation, { query }).expect(200),
      );
    }
  });

  test('describes a suspended user', async ({ sharedServer }) => {
    const operation = getOperation('getCurrentUser');
    const user = await createUser(sharedServer.dependencies.pool, { suspensionReason: 'Spam' });

    expectDeclaredResponse(
      operation,
      await sendRequest(sharedServer, operation, {}, user).expect(200),
    );
  });

  test('describes a ledger event', async ({ sharedServer }) => {
    const subscription = await subscribeToLedger(sharedServer);
    await sendTheftReport(sharedServer, await createVerifiedWatch(sharedServer.dependencies.pool));

    const event = await subscription.waitForEvent('reported');

    expect(listViolations(components.schemas.LedgerEvent, event)).toEqual([]);
  });
});

describe('openapi.json describes the error', () => {
  test.for([
    { status: 400, operationId: 'createWatch', changes: { body: {} } },
    {
      status: 401,
      operationId: 'createSession',
      changes: { body: { email: 'a@lugmark.test', password: 'x' } },
    },
    { status: 403, operationId: 'reauthenticateUser', changes: { body: { password: 'wrong' } } },
    { status: 404, operationId: 'getWatch', changes: { params: { id: crypto.randomUUID() } } },
    { status: 409, operationId: 'updateBusiness', changes: { body: { name: 'Another Name' } } },
    { status: 413, operationId: 'createThread', changes: { body: { body: 'x'.repeat(110_000) } } },
  ])('$status', async ({ status, operationId, changes }, { sharedServer }) => {
    const operation = getOperation(operationId);
    const { input, user } = await prepareRequest(sharedServer, operation);

    const request = sendRequest(sharedServer, operation, { ...input, ...changes }, user);

    expectDeclaredResponse(operation, await request.expect(status));
  });

  test('429', async ({ startServer }) => {
    const server = await startServer({ variables: { RATE_LIMIT_LOOKUPS_PER_DAY: '1' } });
    const operation = getOperation('checkWatch');
    const { input } = await prepareRequest(server, operation);
    await sendRequest(server, operation, input);

    expectDeclaredResponse(operation, await sendRequest(server, operation, input).expect(429));
  });

  test('500', async ({ server }) => {
    vi.spyOn(server.pushService, 'register').mockRejectedValue(new Error('unexpected'));
    const operation = getOperation('registerPushToken');
    const { input, user } = await prepareRequest(server, operation);

    expectDeclaredResponse(
      operation,
      await sendRequest(server, operation, input, user).expect(500),
    );
  });
});
