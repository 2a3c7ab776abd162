import { getOwnedResourceKey } from '../../http/ownership.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { childImageParamsSchema, imageSchema } from '../images/schemas.js';
import { getOwnWatch, toOwnWatch } from './ownership.js';
import { addProof, deleteProof } from './proofs.js';
import { listOwnerWatches } from './queries.js';
import { proofBodySchema, watchBodySchema, watchSchema } from './schemas.js';
import { createWatch, deleteOwnWatch, editWatch, submitWatch } from './service.js';

export const watchRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/watches',
      operationId: 'listWatches',
      summary: 'List the caller’s watches, newest first',
      access: 'member',
      query: pageQuerySchema,
      response: createPageSchema(watchSchema),
    },
    async ({ user, query }, { pool, config }) => {
      const page = await listOwnerWatches(pool, user.id, query);
      return { ...page, items: page.items.map((row) => toOwnWatch(row, config.PUBLIC_URL)) };
    },
  ),
  defineRoute(
    {
      method: 'post',
      path: '/watches',
      operationId: 'createWatch',
      summary: 'Create a draft',
      access: 'member',
      body: watchBodySchema,
      response: watchSchema,
      status: 201,
    },
    ({ user, body }, dependencies) => createWatch(dependencies, user.id, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/watches/:id',
      operationId: 'getWatch',
      summary: 'Get one of the caller’s watches',
      access: 'member',
      params: idParamsSchema,
      response: watchSchema,
    },
    (input, dependencies) => getOwnWatch(dependencies, getOwnedResourceKey(input)),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/watches/:id',
      operationId: 'updateWatch',
      summary: 'Edit a draft or rejected watch',
      access: 'member',
      params: idParamsSchema,
      body: watchBodySchema.partial(),
      response: watchSchema,
    },
    (input, dependencies) => editWatch(dependencies, getOwnedResourceKey(input), input.body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/watches/:id',
      operationId: 'deleteWatch',
      summary: 'Delete a watch; a certified one needs a recent password entry',
      access: 'member',
      params: idParamsSchema,
    },
    ({ user, params }, dependencies) => deleteOwnWatch(dependencies, user, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/watches/:id/proofs',
      operationId: 'addProof',
      summary: 'Upload a proof image',
      access: 'member',
      params: idParamsSchema,
      body: proofBodySchema,
      isMultipart: true,
      response: imageSchema,
      status: 201,
    },
    (input, dependencies) =>
      addProof(dependencies, getOwnedResourceKey(input), input.body, input.file),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/watches/:id/proofs/:imageId',
      operationId: 'deleteProof',
      summary: 'Delete a proof image',
      access: 'member',
      params: childImageParamsSchema,
    },
    (input, dependencies) =>
      deleteProof(dependencies, getOwnedResourceKey(input), input.params.imageId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/watches/:id/submit',
      operationId: 'submitWatch',
      summary: 'Submit a draft for payment, or a rejected watch for review',
      access: 'member',
      params: idParamsSchema,
      response: watchSchema,
    },
    (input, dependencies) => submitWatch(dependencies, getOwnedResourceKey(input)),
  ),
];
