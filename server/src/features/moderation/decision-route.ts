import type { Dependencies } from '../../dependencies.js';
import { defineRoute, type Route, type RouteContract } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getReviewKey, type ReviewKey } from './decisions.js';
import { reasonBodySchema } from './schemas.js';

/** A moderator's decision on the target `:id` that needs a reason. */
export function defineDecisionRoute(
  contract: Pick<RouteContract, 'path' | 'operationId' | 'summary'>,
  applyDecision: (dependencies: Dependencies, key: ReviewKey, reason: string) => Promise<void>,
): Route {
  return defineRoute(
    {
      ...contract,
      method: 'post',
      access: 'moderator',
      params: idParamsSchema,
      body: reasonBodySchema,
    },
    (input, dependencies) => applyDecision(dependencies, getReviewKey(input), input.body.reason),
  );
}
