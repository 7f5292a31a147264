import { createHmac } from 'node:crypto';
import type { Config } from '../../config';

/** HMAC-SHA-256 as 64 hex digits. The key prevents a dictionary attack on a copy of the database. */
export function createKeyedHash(config: Pick<Config, 'AUTH_SECRET'>, text: string): string {
  return createHmac('sha256', config.AUTH_SECRET).update(`hash:${text}`).digest('hex');
}
