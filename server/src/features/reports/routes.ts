import { defineRoute } from '../../http/route.js';
import { createdReportSchema, reportBodySchema } from './schemas.js';
import { createReport } from './service.js';

export const reportRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/reports',
      operationId: 'createReport',
      summary: 'Report a post or an account to the moderators',
      access: 'member',
      body: reportBodySchema,
      response: createdReportSchema,
      status: 201,
    },
    ({ user, body }, dependencies) => createReport(dependencies, user.id, body),
  ),
];
