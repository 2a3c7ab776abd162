import { requireResource } from '../../http/errors.js';
import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { deleteStory, listStories } from './queries.js';
import { storyBodySchema, storyQuerySchema, storySchema } from './schemas.js';
import { createStory } from './service.js';

export const storyRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/stories',
      operationId: 'listStories',
      summary: 'List stories: followed businesses first, then the others',
      access: 'optional',
      query: storyQuerySchema,
      response: createPageSchema(storySchema),
    },
    ({ user, query }, { pool }) => listStories(pool, user?.id ?? null, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/stories',
      operationId: 'createStory',
      summary: 'Post a story as a listed business',
      access: 'member',
      body: storyBodySchema,
      isMultipart: true,
      response: storySchema,
      status: 201,
    },
    ({ user, body, file }, dependencies) => createStory(dependencies, user, body, file),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/stories/:id',
      operationId: 'deleteStory',
      summary: 'Delete the caller’s story',
      access: 'member',
      params: idParamsSchema,
    },
    async ({ user, params }, { pool }) => {
      requireResource(await deleteStory(pool, user.id, params.id));
    },
  ),
];
