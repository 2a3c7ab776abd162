import { getClientAddress } from '../../http/client-address.js';
import { defineRoute } from '../../http/route.js';
import { checkQuerySchema, checkResultSchema } from './schemas.js';
import { checkWatch } from './service.js';

export const checkRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/check',
      operationId: 'checkWatch',
      summary: 'Check a watch by brand and serial, by code, or by code and serial',
      access: 'public',
      query: checkQuerySchema,
      response: checkResultSchema,
    },
    async ({ query, request }, dependencies) => {
      await dependencies.rateLimits.lookups.consumePoint(getClientAddress(request));
      return checkWatch(dependencies, query);
    },
  ),
];
