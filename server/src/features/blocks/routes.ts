import { createFieldError } from '../../http/errors.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { authorSchema } from '../posts/authors.js';
import { deleteBlock, insertBlock, listBlockedAccounts } from './queries.js';
import { blockParamsSchema } from './schemas.js';

export const blockRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/blocks',
      operationId: 'listBlockedAccounts',
      summary: 'List the accounts that the caller has blocked',
      access: 'member',
      query: pageQuerySchema,
      response: createPageSchema(authorSchema),
    },
    ({ user, query }, { pool }) => listBlockedAccounts(pool, user.id, query),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/blocks/:userId',
      operationId: 'blockAccount',
      summary: 'Block an account, without notifying it',
      access: 'member',
      params: blockParamsSchema,
    },
    ({ user, params }, { pool }) => {
      if (params.userId === user.id) throw createFieldError('userId', 'You can’t block yourself.');
      return insertBlock(pool, user.id, params.userId);
    },
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/blocks/:userId',
      operationId: 'unblockAccount',
      summary: 'Unblock an account',
      access: 'member',
      params: blockParamsSchema,
    },
    ({ user, params }, { pool }) => deleteBlock(pool, user.id, params.userId),
  ),
];
