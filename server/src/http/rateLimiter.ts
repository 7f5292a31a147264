import { getTableName } from 'drizzle-orm';
import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';
import { SECOND_MS } from '@domain/calendar';
import type { Config } from '../config';
import { getDatabaseName, type Database } from '../database/client';
import { rateLimits } from '../database/schema/auth';
import { createKeyedHash } from '../modules/auth/keyedHash';
import { ApiError } from './errors';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

export interface RateLimiter {
  /** Counts one request by `key`, and throws `rate_limited` when that exceeds the limit. */
  consume: (rateLimit: RateLimit, key: string) => Promise<void>;
  /** Reverts one `consume`. */
  refund: (rateLimit: RateLimit, key: string) => Promise<void>;
}

/** Counters are in MySQL, so the limits hold across instances and restarts. */
export function createRateLimiter(database: Database, config: Config): RateLimiter {
  function createCounter({ name, maxCount, windowMs }: RateLimit): RateLimiterMySQL {
    return new RateLimiterMySQL({
      storeClient: database.$client.pool,
      storeType: 'pool',
      dbName: getDatabaseName(config.DATABASE_URL),
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowMs / SECOND_MS,
    });
  }

  // Keys are e-mail addresses, IP addresses and user IDs, so only their hashes are stored.
  return {
    async consume(rateLimit, key) {
      try {
        await createCounter(rateLimit).consume(createKeyedHash(config, key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const { name, maxCount } = rateLimit;
        throw new ApiError('rate_limited', `Rate limit ${name} of ${maxCount} requests exceeded`, {
          retryAfterSeconds: Math.ceil(error.msBeforeNext / SECOND_MS),
        });
      }
    },

    async refund(rateLimit, key) {
      await createCounter(rateLimit).reward(createKeyedHash(config, key));
    },
  };
}
