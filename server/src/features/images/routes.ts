import { requireResource } from '../../http/errors.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { findReadableImage } from './queries.js';
import { imageQuerySchema } from './schemas.js';

export const imageRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/images/:id',
      operationId: 'getImage',
      summary: 'Download an image that the caller may read',
      access: 'optional',
      params: idParamsSchema,
      query: imageQuerySchema,
      contentType: 'image/jpeg',
    },
    async ({ params, query, user, response }, { pool, imageStorage }) => {
      const { storagePath } = requireResource(await findReadableImage(pool, params.id, user));
      const content = await imageStorage.readImage(storagePath, query.size);
      response.type('image/jpeg').send(content);
    },
  ),
];
