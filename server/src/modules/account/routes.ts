import { z } from 'zod';
import { defineDownloadRoute, defineRoute, emptyRequestSchema } from '../../http/route';
import { idParamsSchema } from '../../http/schemas';
import type { ServerModule } from '../serverModule';
import { deleteAccount } from './deletion';
import { listDeviceSessions, revokeDeviceSession, revokeOtherDeviceSessions } from './deviceSessions';
import { exportAccount } from './export';
import { purgeJob } from './purge';
import { deletionRequestSchema, deviceSessionSchema } from './schemas';

export const accountModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/me/sessions',
      operationId: 'listDeviceSessions',
      summary: 'List the signed-in devices: the current one, then the most recently active',
      access: 'authenticated',
      request: emptyRequestSchema,
      response: z.object({ items: z.array(deviceSessionSchema) }),
      handle: async (context, _input, user) => ({ items: await listDeviceSessions(context, user) }),
    }),
    defineRoute({
      method: 'delete',
      path: '/me/sessions/{id}',
      operationId: 'revokeDeviceSession',
      summary: 'Sign out one device',
      access: 'authenticated',
      request: z.object({ params: idParamsSchema }),
      response: z.void(),
      handle: (context, { params }, user) => revokeDeviceSession(context, user.id, params.id),
    }),
    defineRoute({
      method: 'delete',
      path: '/me/other-sessions',
      operationId: 'revokeOtherDeviceSessions',
      summary: 'Sign out every device except the current one',
      access: 'authenticated',
      request: emptyRequestSchema,
      response: z.void(),
      handle: (context, _input, user) => revokeOtherDeviceSessions(context, user),
    }),
    defineDownloadRoute({
      method: 'get',
      path: '/me/export',
      operationId: 'exportAccount',
      summary: 'Download everything held about the user as JSON',
      access: 'authenticated',
      request: emptyRequestSchema,
      contentType: 'application/json',
      handle: (context, _input, user) => exportAccount(context, user.id),
    }),
    defineRoute({
      method: 'delete',
      path: '/me',
      operationId: 'deleteAccount',
      summary: 'Delete the account and all of its data immediately',
      access: 'authenticated',
      request: z.object({ body: deletionRequestSchema }),
      response: z.void(),
      handle: (context, _input, user) => deleteAccount(context, user.id),
    }),
  ],
  jobs: [purgeJob],
};
