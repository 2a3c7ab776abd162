import type pg from 'pg';
import { describe, expect } from 'vitest';
import { createBusiness } from '../../dev/factories/businesses.js';
import { createModerator, createUser, type FactoryUser } from '../../dev/factories/users.js';
import { createWatch } from '../../dev/factories/watches.js';
import { test } from '../http/fixtures.js';
import { getOperation, operations, sendRequest } from '../http/operations.js';
import { prepareRequest } from '../http/requests/index.js';
import { expireRecentAuthentication } from '../support/sessions.js';
import { AUTHORIZATION_TABLE, type Role } from './authorization-table.js';

interface RoleFactory {
  createCaller: (pool: pg.Pool) => Promise<FactoryUser | undefined>;
  isOwner?: boolean;
}

const ROLE_FACTORIES: Record<Role, RoleFactory> = {
  visitor: { createCaller: async () => undefined },
  member: { createCaller: createUser, isOwner: true },
  suspended: {
    createCaller: (pool) => createUser(pool, { suspensionReason: 'Spam' }),
    isOwner: true,
  },
  otherOwner: { createCaller: async (pool) => (await createWatch(pool)).owner },
  business: { createCaller: async (pool) => (await createBusiness(pool)).owner },
  moderator: { createCaller: createModerator },
};

describe('the authorization table', () => {
  test('has one row for each operation in openapi.json', () => {
    expect(Object.keys(AUTHORIZATION_TABLE).sort()).toEqual(
      operations.map(({ operationId }) => operationId).sort(),
    );
  });

  test.for(operations)('holds for $operationId', async (operation, { sharedServer }) => {
    const outcomes = await Promise.all(
      Object.entries(ROLE_FACTORIES).map(async ([role, { createCaller, isOwner }]) => {
        const caller = await createCaller(sharedServer.dependencies.pool);
        const { input } = await prepareRequest(
          sharedServer,
          operation,
          isOwner ? caller : undefined,
        );
        const { ok, status } = await sendRequest(sharedServer, operation, input, caller);
        return [role, ok ? 'allowed' : status];
      }),
    );

    expect(Object.fromEntries(outcomes)).toEqual(AUTHORIZATION_TABLE[operation.operationId]);
  });
});

describe('without a recent password entry', () => {
  test.for([
    { operationId: 'markWatchRecovered', status: 403 },
    { operationId: 'deleteWatch', status: 403 },
    { operationId: 'deleteAccount', status: 403 },
    { operationId: 'reportTheft', status: 200 },
  ])('$operationId gives $status', async ({ operationId, status }, { sharedServer }) => {
    const operation = getOperation(operationId);
    const { input, user } = await prepareRequest(sharedServer, operation);
    await expireRecentAuthentication(sharedServer.dependencies.pool, user);

    await sendRequest(sharedServer, operation, input, user).expect(status);
  });
});

describe('an image id of another user under the caller’s own resource', () => {
  test.for(['deleteProof', 'deleteDocument'])(
    '%s keeps the image',
    async (operationId, { sharedServer }) => {
      const operation = getOperation(operationId);
      const own = await prepareRequest(sharedServer, operation);
      const other = await prepareRequest(sharedServer, operation);
      const imageId = other.input.params!.imageId;

      await sendRequest(
        sharedServer,
        operation,
        { params: { ...own.input.params, imageId } },
        own.user,
      );

      await sendRequest(
        sharedServer,
        getOperation('getImage'),
        { params: { id: imageId } },
        other.user,
      ).expect(200);
    },
  );
});

describe('an undeclared body field', () => {
  test.for([
    { operationId: 'updateCurrentUser', fields: { role: 'moderator' } },
    { operationId: 'createWatch', fields: { status: 'verified' } },
    { operationId: 'updateWatch', fields: { status: 'verified' } },
    { operationId: 'createBusiness', fields: { status: 'verified' } },
    { operationId: 'updateBusiness', fields: { status: 'under_review' } },
  ])('$operationId ignores $fields', async ({ operationId, fields }, { sharedServer }) => {
    const operation = getOperation(operationId);
    const { input, user } = await prepareRequest(sharedServer, operation);
    const body = { ...input.body, ...fields };

    const response = await sendRequest(sharedServer, operation, { ...input, body }, user);

    expect(response.ok).toBe(true);
    expect(response.body).not.toMatchObject(fields);
  });
});
