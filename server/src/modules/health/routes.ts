import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { definePublicRoute, emptyRequestSchema } from '../../http/route';
import type { ServerModule } from '../serverModule';

export const healthModule: ServerModule = {
  routes: [
    definePublicRoute({
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the server can query its database',
      request: emptyRequestSchema,
      response: z.object({ status: z.literal('ok') }),
      async handle({ database }) {
        await database.execute(sql`select 1`);
        return { status: 'ok' as const };
      },
    }),
  ],
};
