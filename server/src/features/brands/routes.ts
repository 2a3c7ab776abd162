import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { brandSchema } from './schemas.js';

export const brandRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/brands',
      operationId: 'listBrands',
      summary: 'List the whole brand catalog in one page',
      access: 'public',
      response: createPageSchema(brandSchema),
    },
    (_input, { brandCatalog }) => ({ items: brandCatalog.brands, nextCursor: null }),
  ),
];
