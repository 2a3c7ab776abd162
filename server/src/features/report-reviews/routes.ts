import { requireResource } from '../../http/errors.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { defineDecisionRoute } from '../moderation/decision-route.js';
import { findReportReview, listReportReviews } from './queries.js';
import { reportReviewSchema } from './schemas.js';
import {
  dismissReports,
  removeReportedPost,
  revokeVerification,
  suspendAccount,
} from './service.js';

/** In these paths, `:id` is the id of the reported target. */
export const reportReviewRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/moderation/reports',
      operationId: 'listReportReviews',
      summary: 'List reported targets: hidden ones first, then oldest first',
      access: 'moderator',
      query: pageQuerySchema,
      response: createPageSchema(reportReviewSchema),
    },
    ({ query }, { pool }) => listReportReviews(pool, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/moderation/reports/:id',
      operationId: 'getReportReview',
      summary: 'Get a reported target by its id',
      access: 'moderator',
      params: idParamsSchema,
      response: reportReviewSchema,
    },
    async ({ params }, { pool }) => requireResource(await findReportReview(pool, params.id)),
  ),
  defineDecisionRoute(
    {
      path: '/moderation/reports/:id/dismiss',
      operationId: 'dismissReports',
      summary: 'Dismiss the open reports of a target, which restores it',
    },
    dismissReports,
  ),
  defineDecisionRoute(
    {
      path: '/moderation/reports/:id/remove',
      operationId: 'removeReportedPost',
      summary: 'Remove a reported post',
    },
    removeReportedPost,
  ),
  defineDecisionRoute(
    {
      path: '/moderation/reports/:id/suspend',
      operationId: 'suspendAccount',
      summary: 'Suspend a reported account from posting for 30 days',
    },
    suspendAccount,
  ),
  defineDecisionRoute(
    {
      path: '/moderation/reports/:id/revoke-verification',
      operationId: 'revokeVerification',
      summary: 'Revoke the verification of a reported account’s business',
    },
    revokeVerification,
  ),
];
