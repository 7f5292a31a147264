import { expect, it } from 'vitest';
import { createFakePushSender } from '../../dev/fakePushSender';

it('keeps a registered token in memory', async () => {
  const pushSender = createFakePushSender(() => undefined);

  await pushSender.register('token', 'android', { userId: 'user', sessionId: 'session' });

  expect(pushSender.devicesByToken.get('token')).toEqual({ userId: 'user', platform: 'android' });
});
