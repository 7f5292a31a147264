import type { Server, Socket } from 'socket.io';
import { MINUTE_MS } from '@domain/calendar';
import type { AppContext } from '../context';
import { resolveApiError } from '../http/errorHandler';
import { ApiError, type ErrorResponse } from '../http/errors';
import {
  authenticateSession,
  authenticateToken,
  requireAccess,
  type SessionUser,
} from '../modules/auth/access';
import type { ServerModule } from '../modules/serverModule';
import type { ClientEvent, SocketUser } from './events';

type Acknowledgement = { data: unknown } | ErrorResponse;

export const MAX_PENDING_EVENT_COUNT = 200;
export const SESSION_CHECK_INTERVAL_MS = MINUTE_MS;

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
  let pendingEventCount = 0;
  const enqueueTask = (task: () => Promise<void>): void => {
    pendingEventCount += 1;
    eventQueue = eventQueue
      .then(task)
      .catch((error: unknown) => context.logger.error({ error }, 'Socket handler failed'))
      .finally(() => (pendingEventCount -= 1));
  };

  for (const { clientEvents = [], handleDisconnect } of modules) {
    for (const event of clientEvents) {
      socket.on(event.name, (...eventArguments: unknown[]) => {
        const acknowledge = eventArguments.find(isAcknowledgeCallback);
        if (pendingEventCount >= MAX_PENDING_EVENT_COUNT) {
          acknowledge?.(new ApiError('rate_limited', `${pendingEventCount} events are pending`).toJSON());
          return;
        }
        enqueueTask(async () => {
          const acknowledgement = await serveClientEvent(context, event, eventArguments[0], user);
          acknowledge?.(acknowledgement);
        });
      });
    }
    if (handleDisconnect) socket.on('disconnect', () => enqueueTask(() => handleDisconnect(context, user)));
  }
}

/** Covers what a sign-out's disconnect cannot: expiry, revocation during the handshake and a lost Redis message. */
function scheduleSessionCheck(context: AppContext, socket: Socket, user: SessionUser): void {
  const timer = setInterval(() => {
    // A socket that closes during its handshake emits no disconnect event, so the timer clears itself.
    if (!socket.connected) {
      clearInterval(timer);
      return;
    }
    authenticateSession(context, { userId: user.id, sessionId: user.sessionId }).catch((error: unknown) => {
      if (error instanceof ApiError) socket.disconnect(true);
      else context.logger.error({ error }, 'Socket session check failed');
    });
  }, SESSION_CHECK_INTERVAL_MS).unref();
}

async function acceptSocket(context: AppContext, socket: Socket, modules: ServerModule[]): Promise<void> {
  const token: unknown = socket.handshake.auth.token;
  const user = await authenticateToken(context, typeof token === 'string' ? token : undefined);
  requireAccess(user, 'onboarded');
  await socket.join([user.id, user.sessionId]);
  addEventListeners(context, socket, { ...user, socketId: socket.id }, modules);
  scheduleSessionCheck(context, socket, user);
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
