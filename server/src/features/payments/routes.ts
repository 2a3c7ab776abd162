import { defineRoute } from '../../http/route.js';
import { paymentBodySchema, paymentSchema } from './schemas.js';
import { recordPayment } from './service.js';

export const paymentRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/payments',
      operationId: 'recordPayment',
      summary: 'Record a store purchase; sending the same receipt again changes nothing',
      access: 'member',
      body: paymentBodySchema,
      response: paymentSchema,
    },
    ({ user, body }, dependencies) => recordPayment(dependencies, user.id, body),
  ),
];
