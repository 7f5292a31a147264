import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './database/client';
import type { RateLimiter } from './http/rateLimiter';
import type { AiModel } from './integrations/aiModel';
import type { Mailer } from './integrations/mailer';
import type { PushSender } from './integrations/pushSender';
import type { TokenSigner } from './modules/auth/tokenSigner';
import type { Realtime } from './realtime/realtime';

/** What an entry point passes to `createApp`. */
export interface AppDependencies {
  config: Config;
  database: Database;
  logger: Logger;
  mailer: Mailer;
  /** Null when the operator configured no model. */
  aiModel: AiModel | null;
  createPushSender: (realtime: Realtime) => PushSender;
  getNow: () => Date;
}

/** The first parameter of every route handler, socket handler, job and service function. */
export interface AppContext extends Omit<AppDependencies, 'createPushSender'> {
  pushSender: PushSender;
  rateLimiter: RateLimiter;
  realtime: Realtime;
  tokenSigner: TokenSigner;
}
