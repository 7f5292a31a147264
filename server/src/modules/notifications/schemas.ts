import { z } from 'zod';
import { idSchema } from '../../http/schemas';
import { PUSH_TYPES } from '../../integrations/pushSender';

export const deviceTokenRequestSchema = z.object({
  token: z.string().min(1).max(255),
  platform: z.string().min(1).max(20),
});

export const pushEvent = {
  name: 'push:new',
  payload: z.object({ type: z.enum(PUSH_TYPES), resourceId: idSchema }).meta({ id: 'PushPayload' }),
};
