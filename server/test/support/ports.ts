import { once } from 'node:events';
import { createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { startListening } from '../../src/lifecycle';

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await startListening(server, 0, '127.0.0.1');
  await once(server.close(), 'close');
  return port;
}

/** Returns the port of a loopback server that closes every connection. It is stopped after the test. */
export function startFailingServer(): Promise<number> {
  const server = createServer((connection) => connection.resume().end());
  onTestFinished(() => void server.close());
  return startListening(server, 0, '127.0.0.1');
}
