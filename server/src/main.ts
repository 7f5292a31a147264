import { createApp } from './app';
import { parseConfig, type Config } from './config';
import { connectDatabase } from './database/client';
import type { AiModel } from './integrations/aiModel';
import { createSmtpMailer } from './integrations/mailer';
import { serveApp } from './lifecycle';
import { createLogger } from './logger';
import { createSocketPushSender } from './modules/notifications/socketPushSender';
import { exitOnStartupError } from './startupError';

/** The import is dynamic, so that a server without a model does not hold its client library in memory. */
async function loadAiModel(config: Config): Promise<AiModel | null> {
  if (!config.AI_BASE_URL) return null;
  const { createHttpAiModel } = await import('./integrations/httpAiModel');
  return createHttpAiModel(config);
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const database = await connectDatabase(config.DATABASE_URL);
  const app = await createApp({
    config,
    database,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config),
    aiModel: await loadAiModel(config),
    createPushSender: (realtime) => createSocketPushSender(database, realtime),
    getNow: () => new Date(),
  });
  await serveApp(app);
}

await startServer().catch(exitOnStartupError);
