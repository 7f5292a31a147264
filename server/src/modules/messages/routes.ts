import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination';
import { defineRoute, emptyRequestSchema } from '../../http/route';
import { idParamsSchema, idSchema } from '../../http/schemas';
import { defineClientEvent } from '../../realtime/events';
import type { ServerModule } from '../serverModule';
import {
  messagePageQuerySchema,
  messagePageSchema,
  messageSchema,
  newMessageEvent,
  readMessagesRequestSchema,
  readReceiptEvent,
  sendMessageRequestSchema,
  threadPageSchema,
  threadSchema,
  unreadCountSchema,
} from './schemas';
import { listMessages, markMessagesRead, sendMessage } from './service';
import { countUnreadMessages, listThreads, openThread } from './threads';
import { unreadEmailJob } from './unreadEmailJob';

export const messagesModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/threads',
      operationId: 'listThreads',
      summary: 'List the threads that have messages, most recent first',
      access: 'onboarded',
      request: z.object({ query: pageQuerySchema }),
      response: threadPageSchema,
      handle: (context, { query }, user) => listThreads(context, user, query),
    }),
    defineRoute({
      method: 'post',
      path: '/threads',
      operationId: 'openThread',
      summary: 'Get the thread with a linked patient or clinician, creating it on first use',
      access: 'onboarded',
      request: z.object({ body: z.object({ participantId: idSchema }) }),
      response: threadSchema,
      handle: (context, { body }, user) => openThread(context, user, body.participantId),
    }),
    defineRoute({
      method: 'get',
      path: '/threads/{id}/messages',
      operationId: 'listMessages',
      summary: 'Get a thread and a page of its messages, newest first',
      access: 'onboarded',
      request: z.object({ params: idParamsSchema, query: messagePageQuerySchema }),
      response: messagePageSchema,
      handle: (context, { params, query }, user) => listMessages(context, user, params.id, query),
    }),
    defineRoute({
      method: 'get',
      path: '/messages/unread-count',
      operationId: 'getUnreadMessageCount',
      summary: 'Count the unread messages in all threads with an active care link',
      access: 'onboarded',
      request: emptyRequestSchema,
      response: unreadCountSchema,
      handle: async (context, _input, user) => ({ unreadCount: await countUnreadMessages(context, user.id) }),
    }),
  ],
  clientEvents: [
    defineClientEvent({
      name: 'message:send',
      payload: sendMessageRequestSchema,
      response: messageSchema,
      handle: (context, payload, user) => sendMessage(context, user.id, payload),
    }),
    defineClientEvent({
      name: 'message:read',
      payload: readMessagesRequestSchema,
      response: z.void(),
      handle: (context, payload, user) => markMessagesRead(context, user.id, payload),
    }),
  ],
  serverEvents: [newMessageEvent, readReceiptEvent],
  jobs: [unreadEmailJob],
};
