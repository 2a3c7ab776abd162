import { defineRoute } from '../../http/route.js';
import { pushTokenBodySchema } from './schemas.js';

export const alertRoutes = [
  defineRoute(
    {
      method: 'put',
      path: '/me/push-token',
      operationId: 'registerPushToken',
      summary: 'Register this phone’s APNs or FCM token for this session',
      access: 'member',
      body: pushTokenBodySchema,
    },
    ({ user, body }, { pushService }) =>
      pushService.register({ ...body, userId: user.id, sessionId: user.sessionId }),
  ),
];
