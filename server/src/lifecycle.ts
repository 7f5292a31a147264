import { once } from 'node:events';
import type { Server } from 'node:net';
import type { Logger } from 'pino';
import type { App } from './app';
import { scheduleJob } from './jobs';
import { serverModules } from './modules';
import { StartupError } from './startupError';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Returns the bound port, which differs from `port` when that is 0. */
export async function startListening(server: Server, port: number, host: string): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    if (!(error instanceof Error && 'code' in error)) throw error;
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${String(error.code)}). Free the port, or set HOST and PORT.`,
    );
  }
  const address = server.address();
  return typeof address === 'object' && address ? address.port : port;
}

/** Node's default output has the error's message, which can quote query parameters. */
function logProcessErrors(logger: Logger): void {
  // The Redis adapter does not await its commands, so each one is an unhandled rejection while Redis is down.
  process.on('unhandledRejection', (error) => logger.error({ error }, 'Unhandled rejection'));
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'Uncaught exception');
    process.exit(1);
  });
}

/** Serves requests and runs jobs until SIGINT or SIGTERM, then finishes open work and exits. */
export async function serveApp({ context, httpServer, close }: App): Promise<void> {
  logProcessErrors(context.logger);
  const shutdownSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const port = await startListening(httpServer, context.config.PORT, context.config.HOST);
  context.logger.info({ port }, 'Listening');
  const stopJobCallbacks = serverModules
    .flatMap(({ jobs = [] }) => jobs)
    .map((job) => scheduleJob(context, job));

  await shutdownSignal;
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([close(), ...stopJobCallbacks.map((stopJob) => stopJob())]);
  await context.database.$client.end();
  process.exit(0);
}
