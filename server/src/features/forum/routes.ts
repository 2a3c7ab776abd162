import { ApiError, requireResource } from '../../http/errors.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { authorizePost } from '../posts/authorization.js';
import { deleteComment, insertComment, listComments } from './comment-queries.js';
import {
  commentBodySchema,
  commentSchema,
  threadBodySchema,
  threadQuerySchema,
  threadSchema,
} from './schemas.js';
import {
  deleteThread,
  findThread,
  insertThread,
  isThreadVisible,
  listThreads,
} from './thread-queries.js';

export const forumRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/threads',
      operationId: 'listThreads',
      summary: 'List threads, newest first',
      access: 'optional',
      query: threadQuerySchema,
      response: createPageSchema(threadSchema),
    },
    ({ user, query }, { pool }) => listThreads(pool, user?.id ?? null, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/threads',
      operationId: 'createThread',
      summary: 'Post a thread',
      access: 'member',
      body: threadBodySchema,
      response: threadSchema,
      status: 201,
    },
    async ({ user, body }, dependencies) => {
      await authorizePost(dependencies, user);
      return insertThread(dependencies.pool, user.id, body);
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/threads/:id',
      operationId: 'getThread',
      summary: 'Get a thread',
      access: 'optional',
      params: idParamsSchema,
      response: threadSchema,
    },
    async ({ user, params }, { pool }) =>
      requireResource(await findThread(pool, user?.id ?? null, params.id)),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/threads/:id',
      operationId: 'deleteThread',
      summary: 'Delete the caller’s thread with its comments',
      access: 'member',
      params: idParamsSchema,
    },
    async ({ user, params }, { pool }) => {
      requireResource(await deleteThread(pool, user.id, params.id));
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/threads/:id/comments',
      operationId: 'listComments',
      summary: 'List the comments of a thread, oldest first',
      access: 'optional',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(commentSchema),
    },
    async ({ user, params, query }, { pool }) => {
      const viewerId = user?.id ?? null;
      if (!(await isThreadVisible(pool, viewerId, params.id))) throw new ApiError('not_found');
      return listComments(pool, viewerId, params.id, query);
    },
  ),
  defineRoute(
    {
      method: 'post',
      path: '/threads/:id/comments',
      operationId: 'createComment',
      summary: 'Post a comment',
      access: 'member',
      params: idParamsSchema,
      body: commentBodySchema,
      response: commentSchema,
      status: 201,
    },
    async ({ user, params, body }, dependencies) => {
      await authorizePost(dependencies, user);
      if (!(await isThreadVisible(dependencies.pool, user.id, params.id)))
        throw new ApiError('not_found');
      return insertComment(dependencies.pool, user.id, params.id, body);
    },
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/comments/:id',
      operationId: 'deleteComment',
      summary: 'Delete the caller’s comment',
      access: 'member',
      params: idParamsSchema,
    },
    async ({ user, params }, { pool }) => {
      requireResource(await deleteComment(pool, user.id, params.id));
    },
  ),
];
