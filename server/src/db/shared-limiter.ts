import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from './database.js';
import { rateLimitCounters } from './schema/rate-limits.js';

export interface LimiterOptions {
  keyPrefix: string;
  points: number;
  /** The window, in seconds. */
  duration: number;
}

/** Creates a rate limiter whose counters all server instances share. */
export function createSharedLimiter(db: Database, options: LimiterOptions): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...options,
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    // The cleanup job deletes expired counters.
    clearExpiredByTimeout: false,
  });
}

export async function deleteExpiredCounters(db: Database): Promise<void> {
  await db.delete(rateLimitCounters).where(lt(rateLimitCounters.expire, Date.now()));
}
