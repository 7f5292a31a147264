import { z } from 'zod';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../serverModule';
import { deviceTokenRequestSchema, pushEvent } from './schemas';

export const notificationsModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'post',
      path: '/device-tokens',
      operationId: 'registerDeviceToken',
      summary: 'Register this installation for notifications until the session ends',
      access: 'onboarded',
      request: z.object({ body: deviceTokenRequestSchema }),
      response: z.void(),
      handle: ({ pushSender }, { body }, user) =>
        pushSender.register(body.token, body.platform, { userId: user.id, sessionId: user.sessionId }),
    }),
  ],
  serverEvents: [pushEvent],
};
