import { getOwnedResourceKey } from '../../http/ownership.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { defineDecisionRoute } from '../moderation/decision-route.js';
import { watchSchema } from '../watches/schemas.js';
import { policeRefBodySchema, theftReportBodySchema } from './schemas.js';
import {
  closeTheftReportAsModerator,
  confirmRecovery,
  markWatchRecovered,
  reportTheft,
  setPoliceRef,
} from './service.js';

export const theftRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/watches/:id/stolen',
      operationId: 'reportTheft',
      summary: 'Report a watch stolen; repeating it changes nothing',
      access: 'member',
      params: idParamsSchema,
      body: theftReportBodySchema,
      response: watchSchema,
    },
    (input, dependencies) => reportTheft(dependencies, getOwnedResourceKey(input), input.body),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/watches/:id/stolen',
      operationId: 'setPoliceRef',
      summary: 'Set the police reference of the open theft report',
      access: 'member',
      params: idParamsSchema,
      body: policeRefBodySchema,
      response: watchSchema,
    },
    (input, dependencies) =>
      setPoliceRef(dependencies, getOwnedResourceKey(input), input.body.policeRef),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/watches/:id/recovered',
      operationId: 'markWatchRecovered',
      summary: 'Close the theft report; needs a recent password entry',
      access: 'member',
      params: idParamsSchema,
      response: watchSchema,
    },
    ({ user, params }, dependencies) => markWatchRecovered(dependencies, user, params.id),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/watches/:id/confirm-recovery',
      operationId: 'confirmRecovery',
      summary: 'Return a recovered watch to verified',
      access: 'member',
      params: idParamsSchema,
      response: watchSchema,
    },
    (input, dependencies) => confirmRecovery(dependencies, getOwnedResourceKey(input)),
  ),
  defineDecisionRoute(
    {
      path: '/moderation/theft-reports/:id/close',
      operationId: 'closeTheftReport',
      summary: 'Close a false or ownerless theft report',
    },
    closeTheftReportAsModerator,
  ),
];
