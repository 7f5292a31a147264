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
}

/** Counters are in MySQL, so the limits hold across instances and restarts. */
export function createRateLimiter(database: Database, config: Config): RateLimiter {
  return {
    async consume({ name, maxCount, windowMs }, key) {
      const limiter = new RateLimiterMySQL({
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
      try {
        // Keys are e-mail addresses, IP addresses and user IDs, so only their hashes are stored.
        await limiter.consume(createKeyedHash(config, key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError('rate_limited', `Rate limit ${name} of ${maxCount} requests exceeded`, {
          retryAfterSeconds: Math.ceil(error.msBeforeNext / SECOND_MS),
        });
      }
    },
  };
}
