import { createModerator, createUser, type FactoryUser } from '../../../dev/factories/users.js';
import type { TestServer } from '../../support/test-server.js';
import type { Operation } from '../operations.js';
import { accountRequests } from './accounts.js';
import { businessRequests } from './businesses.js';
import { communityRequests } from './community.js';
import type { RequestFactories } from './request-factory.js';
import { watchRequests } from './watches.js';

const requestFactories: RequestFactories = {
  getLiveness: () => ({}),
  getReadiness: () => ({}),
  listBrands: () => ({}),
  getAppleAssociation: () => ({}),
  getAndroidAssetLinks: () => ({}),
  ...accountRequests,
  ...watchRequests,
  ...businessRequests,
  ...communityRequests,
};

/** Returns an `input` that refers to new rows of `owner`, and a `user` for whom it succeeds. */
export async function prepareRequest(
  server: TestServer,
  operation: Operation,
  owner?: FactoryUser,
) {
  const createInput = requestFactories[operation.operationId];
  if (!createInput) throw new Error(`operation ${operation.operationId} has no request factory`);

  const { pool, imageStorage } = server.dependencies;
  owner ??= await createUser(pool);
  const user = operation.path.startsWith('/moderation/') ? await createModerator(pool) : owner;
  return { input: await createInput({ pool, imageStorage, owner }), owner, user };
}
