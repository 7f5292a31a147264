import { createHmac } from 'node:crypto';
import { HOUR_MS, SECOND_MS } from '@domain/calendar';
import type { Config } from '../../config';
import type { IceServer } from './schemas';

type IceConfig = Pick<Config, 'STUN_URLS' | 'TURN_URLS' | 'TURN_SECRET'>;

/** Exceeds the longest slot, so that an ICE restart late in a call can still allocate a relay. */
const TURN_CREDENTIAL_LIFETIME_MS = 5 * HOUR_MS;

/** TURN credentials follow coturn's `use-auth-secret` scheme, which prescribes HMAC-SHA1. */
export function createIceServers(
  { STUN_URLS, TURN_URLS, TURN_SECRET }: IceConfig,
  callId: string,
  now: Date,
): IceServer[] {
  const stunServers = STUN_URLS.length > 0 ? [{ urls: STUN_URLS }] : [];
  if (TURN_URLS.length === 0 || !TURN_SECRET) return stunServers;

  const expiresAtSeconds = Math.floor((now.getTime() + TURN_CREDENTIAL_LIFETIME_MS) / SECOND_MS);
  const username = `${expiresAtSeconds}:${callId}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return [...stunServers, { urls: TURN_URLS, username, credential }];
}
