import { executeStatement } from '../../db/query.js';
import { defineRoute } from '../../http/route.js';

export const healthRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/health',
      operationId: 'getLiveness',
      summary: 'Confirm that the process serves requests',
      access: 'public',
    },
    () => undefined,
  ),
  defineRoute(
    {
      method: 'get',
      path: '/health/ready',
      operationId: 'getReadiness',
      summary: 'Confirm that the database answers',
      access: 'public',
    },
    (_input, { pool }) => executeStatement(pool, 'SELECT 1'),
  ),
];
