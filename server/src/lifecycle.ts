import { once } from 'node:events';
import type { Server } from 'node:net';
import type { App } from './app';
import { scheduleJob } from './jobs';
import { serverModules } from './modules';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Returns the bound port, which differs from `port` when that is 0. */
export async function startListening(server: Server, port: number, host: string): Promise<number> {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  return typeof address === 'object' && address ? address.port : port;
}

/** Serves requests and runs jobs until SIGINT or SIGTERM, then finishes open work and exits. */
export async function serveApp({ context, httpServer, close }: App): Promise<void> {
  const port = await startListening(httpServer, context.config.PORT, context.config.HOST);
  context.logger.info({ port }, 'Listening');
  const stopJobCallbacks = serverModules
    .flatMap(({ jobs = [] }) => jobs)
    .map((job) => scheduleJob(context, job));

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([close(), ...stopJobCallbacks.map((stopJob) => stopJob())]);
  await context.database.$client.end();
  process.exit(0);
}
