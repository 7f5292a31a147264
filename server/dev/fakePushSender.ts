import type { PushPayload, PushSender } from '../src/integrations/pushSender';

interface FakePushSender extends PushSender {
  devicesByToken: Map<string, { userId: string; platform: string }>;
}

/** Keeps tokens in memory and passes each payload to `onSend`. */
export function createFakePushSender(onSend: (userId: string, payload: PushPayload) => void): FakePushSender {
  const devicesByToken: FakePushSender['devicesByToken'] = new Map();
  return {
    devicesByToken,
    register(token, platform, { userId }) {
      devicesByToken.set(token, { userId, platform });
      return Promise.resolve();
    },
    send(userId, payload) {
      onSend(userId, payload);
      return Promise.resolve();
    },
  };
}
