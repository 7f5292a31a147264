import { createAdapter } from '@socket.io/redis-adapter';
import type { Logger } from 'pino';
import { createClient } from 'redis';
import type { Server } from 'socket.io';

/** Relays socket events between server instances. Returns a function that closes the Redis connections. */
export async function attachRedisAdapter(
  socketServer: Server,
  redisUrl: string,
  logger: Logger,
): Promise<() => Promise<void>> {
  const publisher = createClient({ url: redisUrl });
  const subscriber = publisher.duplicate();
  for (const client of [publisher, subscriber]) {
    client.on('error', (error: unknown) => logger.error({ error }, 'Connection to REDIS_URL failed'));
    await client.connect();
  }
  socketServer.adapter(createAdapter(publisher, subscriber));
  return async () => {
    await Promise.all([publisher.close(), subscriber.close()]);
  };
}
