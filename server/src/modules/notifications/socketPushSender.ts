import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../database/client';
import { deviceTokens } from '../../database/schema/deviceTokens';
import type { PushSender } from '../../integrations/pushSender';
import type { Realtime } from '../../realtime/realtime';
import { pushEvent } from './schemas';

/** Delivers to the user's connected sockets. Without a push vendor, a closed app receives nothing. */
export function createSocketPushSender(database: Database, realtime: Realtime): PushSender {
  return {
    async register(token, platform, owner) {
      await database
        .insert(deviceTokens)
        .values({ token, platform, ...owner })
        .onDuplicateKeyUpdate({ set: { platform, ...owner } });
      // A session is one installation, so it keeps one token.
      await database
        .delete(deviceTokens)
        .where(and(eq(deviceTokens.sessionId, owner.sessionId), ne(deviceTokens.token, token)));
    },
    send(userId, payload) {
      realtime.emit(userId, pushEvent, payload);
      return Promise.resolve();
    },
  };
}
