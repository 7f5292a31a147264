import { createAdapter } from '@socket.io/redis-adapter';
import type { Logger } from 'pino';
import { createClient } from 'redis';
import type { Server } from 'socket.io';

/** Relays socket events between server instances. Returns a function that closes the Redis connections. */
export async function attachRedisAdapter(
  socketServer: Server,
  redisUrl: string,
  logger: Logger,
): Promise<() => void> {
  const publisher = createClient({ url: redisUrl });
  const subscriber = publisher.duplicate();
  for (const client of [publisher, subscriber]) {
    client.on('error', (error: unknown) => logger.error({ error }, 'Connection to REDIS_URL failed'));
    await client.connect();
  }
  socketServer.adapter(createAdapter(publisher, subscriber));
  // Events from other instances were lost during the outage. A closed transport makes a client reconnect and refetch.
  subscriber.on('ready', () => {
    for (const socket of socketServer.of('/').sockets.values()) socket.conn.close();
  });

  // Unlike `close`, `destroy` does not wait for commands that an unreachable Redis cannot answer.
  return () => {
    publisher.destroy();
    subscriber.destroy();
  };
}
