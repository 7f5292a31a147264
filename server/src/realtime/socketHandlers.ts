import type { Server, Socket } from 'socket.io';
import type { AppContext } from '../context';
import { resolveApiError } from '../http/errorHandler';
import type { ErrorResponse } from '../http/errors';
import { authenticateSession, authenticateToken, requireAccess } from '../modules/auth/access';
import type { ServerModule } from '../modules/serverModule';
import type { ClientEvent, SocketUser } from './events';

type Acknowledgement = { data: unknown } | ErrorResponse;

function isAcknowledgeCallback(value: unknown): value is (acknowledgement: Acknowledgement) => void {
  return typeof value === 'function';
}

async function serveClientEvent(
  context: AppContext,
  event: ClientEvent,
  payload: unknown,
  user: SocketUser,
): Promise<Acknowledgement> {
  try {
    await authenticateSession(context, { userId: user.id, sessionId: user.sessionId });
    return { data: (await event.serve(context, payload, user)) ?? null };
  } catch (error) {
    return resolveApiError(error, context.logger).toJSON();
  }
}

function addEventListeners(
  context: AppContext,
  socket: Socket,
  user: SocketUser,
  modules: ServerModule[],
): void {
  // Events of one socket are served sequentially, so that messages and call signals keep their order.
  let eventQueue = Promise.resolve();
  const enqueueTask = (task: () => Promise<void>): void => {
    eventQueue = eventQueue.then(task).catch((error: unknown) => {
      context.logger.error({ error }, 'Socket handler failed');
    });
  };

  for (const { clientEvents = [], handleDisconnect } of modules) {
    for (const event of clientEvents) {
      socket.on(event.name, (...eventArguments: unknown[]) => {
        enqueueTask(async () => {
          const acknowledgement = await serveClientEvent(context, event, eventArguments[0], user);
          const acknowledge = eventArguments.at(-1);
          if (isAcknowledgeCallback(acknowledge)) acknowledge(acknowledgement);
        });
      });
    }
    if (handleDisconnect) socket.on('disconnect', () => enqueueTask(() => handleDisconnect(context, user)));
  }
}

async function acceptSocket(context: AppContext, socket: Socket, modules: ServerModule[]): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  const user = await authenticateToken(context, typeof token === 'string' ? token : undefined);
  requireAccess(user, 'onboarded');
  await socket.join([user.id, user.sessionId]);
  addEventListeners(context, socket, { ...user, socketId: socket.id }, modules);
}

/** Clients pass the access token as `auth.token`. A refused handshake carries the error response in `data`. */
export function registerSocketHandlers(
  context: AppContext,
  socketServer: Server,
  modules: ServerModule[],
): void {
  socketServer.use((socket, next) => {
    acceptSocket(context, socket, modules).then(
      () => next(),
      (error: unknown) => {
        const apiError = resolveApiError(error, context.logger);
        next(Object.assign(new Error(apiError.code), { data: apiError.toJSON() }));
      },
    );
  });
}
