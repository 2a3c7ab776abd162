import { ApiError } from '../../http/errors.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { findBusiness, listBusinessesUnderReview } from '../businesses/queries.js';
import { businessSchema } from '../businesses/schemas.js';
import { defineDecisionRoute } from '../moderation/decision-route.js';
import { getReviewKey } from '../moderation/decisions.js';
import { approveBusiness, rejectBusiness } from './service.js';

export const businessReviewRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/moderation/businesses',
      operationId: 'listBusinessReviews',
      summary: 'List the applications that wait for review, oldest first',
      access: 'moderator',
      query: pageQuerySchema,
      response: createPageSchema(businessSchema),
    },
    ({ query }, { pool }) => listBusinessesUnderReview(pool, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/moderation/businesses/:id',
      operationId: 'getBusinessReview',
      summary: 'Get an application that waits for review',
      access: 'moderator',
      params: idParamsSchema,
      response: businessSchema,
    },
    async ({ params }, { pool }) => {
      const business = await findBusiness(pool, params.id);
      if (business?.status !== 'under_review') throw new ApiError('not_found');
      return business;
    },
  ),
  defineRoute(
    {
      method: 'post',
      path: '/moderation/businesses/:id/approve',
      operationId: 'approveBusiness',
      summary: 'Approve an application and start its listing',
      access: 'moderator',
      params: idParamsSchema,
    },
    (input, dependencies) => approveBusiness(dependencies, getReviewKey(input)),
  ),
  defineDecisionRoute(
    {
      path: '/moderation/businesses/:id/reject',
      operationId: 'rejectBusiness',
      summary: 'Reject an application',
    },
    rejectBusiness,
  ),
];
