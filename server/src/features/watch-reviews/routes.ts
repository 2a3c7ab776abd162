import { requireResource } from '../../http/errors.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getReviewKey } from '../moderation/decisions.js';
import { defineDecisionRoute } from '../moderation/decision-route.js';
import { findWatchReview, listWatchReviews } from './queries.js';
import { toWatchReview } from './responses.js';
import {
  brandCorrectionBodySchema,
  serialComparisonBodySchema,
  serialComparisonSchema,
  watchApprovalBodySchema,
  watchReviewSchema,
} from './schemas.js';
import { approveWatch, correctWatchBrand, rejectWatch, revokeRegistration } from './service.js';

export const watchReviewRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/moderation/watches',
      operationId: 'listWatchReviews',
      summary: 'List the watches that wait for review, oldest first',
      access: 'moderator',
      query: pageQuerySchema,
      response: createPageSchema(watchReviewSchema),
    },
    async ({ user, query }, { pool, brandCatalog }) => {
      const page = await listWatchReviews(pool, query);
      return { ...page, items: page.items.map((row) => toWatchReview(row, user.id, brandCatalog)) };
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/moderation/watches/:id',
      operationId: 'getWatchReview',
      summary: 'Get a watch that waits for review',
      access: 'moderator',
      params: idParamsSchema,
      response: watchReviewSchema,
    },
    async ({ user, params }, { pool, brandCatalog }) =>
      toWatchReview(requireResource(await findWatchReview(pool, params.id)), user.id, brandCatalog),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/moderation/watches/:id/compare-serial',
      operationId: 'compareProofSerial',
      summary: 'Compare the serial on the proof with the registered one',
      access: 'moderator',
      params: idParamsSchema,
      body: serialComparisonBodySchema,
      response: serialComparisonSchema,
    },
    async ({ user, params, body }, { pool, rateLimits }) => {
      await rateLimits.lookups.consumePoint(user.id);
      const { registration } = requireResource(await findWatchReview(pool, params.id));
      return { isMatch: registration.serial === body.serial };
    },
  ),
  defineRoute(
    {
      method: 'put',
      path: '/moderation/watches/:id/brand',
      operationId: 'correctWatchBrand',
      summary: 'Move a watch under review to a catalog brand',
      access: 'moderator',
      params: idParamsSchema,
      body: brandCorrectionBodySchema,
    },
    (input, dependencies) => correctWatchBrand(dependencies, getReviewKey(input), input.body.brand),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/moderation/watches/:id/approve',
      operationId: 'approveWatch',
      summary: 'Approve a watch and issue its certificate',
      access: 'moderator',
      params: idParamsSchema,
      body: watchApprovalBodySchema,
    },
    (input, dependencies) =>
      approveWatch(dependencies, getReviewKey(input), input.body.isBrandConfirmed),
  ),
  defineDecisionRoute(
    {
      path: '/moderation/watches/:id/reject',
      operationId: 'rejectWatch',
      summary: 'Reject a watch',
    },
    rejectWatch,
  ),
  defineDecisionRoute(
    {
      path: '/moderation/watches/:id/revoke',
      operationId: 'revokeRegistration',
      summary: 'Revoke a registration and its certificate',
    },
    revokeRegistration,
  ),
];
