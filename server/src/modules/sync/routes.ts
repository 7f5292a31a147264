import { z } from 'zod';
import { defineRoute } from '../../http/route';
import type { ServerModule } from '../serverModule';
import { syncRequestSchema, syncResultSchema } from './schemas';
import { syncRecords } from './service';

export const syncModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'post',
      path: '/sync',
      operationId: 'syncRecords',
      summary: 'Upload changed records and download the changes after a cursor',
      access: 'patient',
      request: z.compile(z.object({ body: syncRequestSchema })),
      response: syncResultSchema,
      handle: (context, { body }, user) => syncRecords(context, user.id, body),
    }),
  ],
};
