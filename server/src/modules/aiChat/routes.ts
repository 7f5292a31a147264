import { z } from 'zod';
import { defineRoute, emptyRequestSchema } from '../../http/route';
import type { ServerModule } from '../serverModule';
import { deleteMessages } from './repository';
import { aiChatRequestSchema, aiChatResultSchema, aiChatSchema } from './schemas';
import { getAiChat, sendAiChatMessage, setAgreement } from './service';

export const aiChatModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/ai/chat',
      operationId: 'getAiChat',
      summary: 'Get the chat history, the agreement and whether a model is configured',
      access: 'patient',
      request: emptyRequestSchema,
      response: aiChatSchema,
      handle: (context, _input, user) => getAiChat(context, user.id),
    }),
    defineRoute({
      method: 'post',
      path: '/ai/chat',
      operationId: 'sendAiChatMessage',
      summary: 'Screen a message and answer it. Only a reply from the model requires the agreement',
      access: 'patient',
      request: z.object({ body: aiChatRequestSchema }),
      response: aiChatResultSchema,
      handle: (context, { body }, user) => sendAiChatMessage(context, user.id, body),
    }),
    defineRoute({
      method: 'delete',
      path: '/ai/chat',
      operationId: 'clearAiChat',
      summary: 'Delete the chat history',
      access: 'patient',
      request: emptyRequestSchema,
      response: z.void(),
      handle: ({ database }, _input, user) => deleteMessages(database, user.id),
    }),
    defineRoute({
      method: 'put',
      path: '/ai/chat/agreement',
      operationId: 'setAiChatAgreement',
      summary: 'Give or withdraw the agreement to send chat text to the model',
      access: 'patient',
      request: z.object({ body: z.object({ hasAgreed: z.boolean() }) }),
      response: z.void(),
      handle: (context, { body }, user) => setAgreement(context, user.id, body.hasAgreed),
    }),
  ],
};
