import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination';
import { defineRoute } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import type { ServerModule } from '../serverModule';
import { listQueue } from './queue';
import { reportPost } from './reports';
import {
  actionPageSchema,
  actionRequestSchema,
  queuePageSchema,
  queueQuerySchema,
  reportRequestSchema,
} from './schemas';
import { listActions, moderatePost } from './service';

export const moderationModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'post',
      path: '/posts/{id}/reports',
      operationId: 'reportPost',
      summary: 'Report a post or reply',
      access: 'onboarded',
      request: z.object({ params: idParamsSchema, body: reportRequestSchema }),
      response: z.void(),
      handle: (context, { params, body }, user) => reportPost(context, user.id, params.id, body.reason),
    }),
    defineRoute({
      method: 'get',
      path: '/moderation/queue',
      operationId: 'listModerationQueue',
      summary: "List other members' reported or hidden posts and replies",
      access: 'moderator',
      request: z.object({ query: queueQuerySchema }),
      response: queuePageSchema,
      handle: ({ database }, { query }, user) => listQueue(database, user.id, query),
    }),
    defineRoute({
      method: 'post',
      path: '/moderation/actions',
      operationId: 'moderatePost',
      summary: 'Hide, restore or remove a post or reply',
      access: 'moderator',
      request: z.object({ body: actionRequestSchema }),
      response: z.void(),
      handle: (context, { body }, user) => moderatePost(context, user.id, body),
    }),
    defineRoute({
      method: 'get',
      path: '/moderation/actions',
      operationId: 'listModerationActions',
      summary: 'List the recorded moderation actions, newest first',
      access: 'moderator',
      request: z.object({ query: pageQuerySchema }),
      response: actionPageSchema,
      handle: ({ database }, { query }) => listActions(database, query),
    }),
  ],
};
