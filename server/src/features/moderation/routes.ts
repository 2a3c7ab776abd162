import { defineRoute } from '../../http/route.js';
import { getQueueCounts } from './queries.js';
import { queueCountsSchema } from './schemas.js';

/** The queues and decisions are in watch-reviews, business-reviews and report-reviews. */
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
