import type { Client } from './client.js';

export const DECISION_REASON = 'The evidence does not support it.';

/** Returns a function that posts the decision `action`, with a reason, on a target in `queue`. */
function createDecisionRequest(queue: string) {
  return (client: Client, action: string, target: { id: string }) =>
    client.post(`/moderation/${queue}/${target.id}/${action}`).send({ reason: DECISION_REASON });
}

export const decideWatch = createDecisionRequest('watches');
export const decideBusiness = createDecisionRequest('businesses');
export const decideReports = createDecisionRequest('reports');
export const decideTheftReport = createDecisionRequest('theft-reports');
