import { expect, it } from 'vitest';
import { createTokenSigner } from '../../src/modules/auth/tokenSigner';
import { context } from '../support/testServer';

const signer = createTokenSigner('a-secret-with-at-least-32-characters', context.getNow);
const CLAIMS = { userId: 'user-1', sessionId: 'session-1' };
/** Phones store tokens of this format, and sessions store their hashes. */
const RELEASED_REFRESH_TOKEN =
  'eyJhbGciOiJIUzI1NiJ9.eyJ1c2VySWQiOiJ1c2VyLTEiLCJzZXNzaW9uSWQiOiJzZXNzaW9uLTEiLCJub25jZSI6Im5vbmNlLTEiLCJhdWQiOiJyZWZyZXNoIiwiZXhwIjoxODA3MTkyODAwfQ.sVWyWr_ua2rxEEiYdNt440mq3mTNHCwEoydLg_P3rC4';

it('verifies a token of the released format', () => {
  expect(signer.verify('refresh', RELEASED_REFRESH_TOKEN)).toEqual({ ...CLAIMS, isExpired: false });
});

it('signs the same bytes as the released format', () => {
  const token = signer.sign('refresh', { ...CLAIMS, nonce: 'nonce-1' }, new Date('2027-04-08T14:00:00.750Z'));

  expect(token).toBe(RELEASED_REFRESH_TOKEN);
});
