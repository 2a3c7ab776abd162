import { defineRoute } from '../../http/route.js';
import { getQueueCounts } from './queries.js';
import { queueCountsSchema } from './schemas.js';

/** Each queue and its decisions are in the feature that they moderate. */
export const moderationRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/moderation/counts',
      operationId: 'getQueueCounts',
      summary: 'Count the open items of each moderation queue',
      access: 'moderator',
      response: queueCountsSchema,
    },
    (_input, { pool }) => getQueueCounts(pool),
  ),
];
