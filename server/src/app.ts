import type { Server as HttpServer } from 'node:http';
import { Server as SocketServer } from 'socket.io';
import type { AppContext, AppDependencies } from './context';
import { createExpressApp } from './http/expressApp';
import { createHttpServer } from './http/httpServer';
import { createRateLimiter } from './http/rateLimiter';
import { serverModules } from './modules';
import { createTokenSigner } from './modules/auth/tokenSigner';
import { createRealtime } from './realtime/realtime';
import { registerSocketHandlers } from './realtime/socketHandlers';

export interface App {
  context: AppContext;
  httpServer: HttpServer;
  /** Disconnects sockets and waits for open requests. */
  close: () => Promise<void>;
}

export const MAX_SOCKET_PAYLOAD_BYTES = 128 * 1024;

export async function createApp({ createPushSender, ...dependencies }: AppDependencies): Promise<App> {
  const { config, database, logger, getNow } = dependencies;
  const socketServer = new SocketServer({
    serveClient: false,
    cors: { origin: config.CORS_ORIGINS },
    maxHttpBufferSize: MAX_SOCKET_PAYLOAD_BYTES,
  });
  // The import is dynamic, so that a single instance does not hold the Redis client library in memory.
  const closeRedis = config.REDIS_URL
    ? await (
        await import('./realtime/redisAdapter')
      ).attachRedisAdapter(socketServer, config.REDIS_URL, logger)
    : null;
  const realtime = createRealtime(socketServer);
  const context: AppContext = {
    ...dependencies,
    realtime,
    pushSender: createPushSender(realtime),
    rateLimiter: createRateLimiter(database, config),
    tokenSigner: createTokenSigner(config.AUTH_SECRET, getNow),
  };

  const routes = serverModules.flatMap((module) => module.routes);
  const httpServer = createHttpServer(createExpressApp(context, routes));
  registerSocketHandlers(context, socketServer, serverModules);
  socketServer.attach(httpServer);

  return {
    context,
    httpServer,
    async close() {
      await socketServer.close();
      closeRedis?.();
    },
  };
}
