import { type RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../../db/database.js';
import { createSharedLimiter } from '../../db/shared-limiter.js';

const WINDOW_SECONDS = 60;
const CALLS_KEY = 'calls';
const PAUSE_KEY = 'pause';

/** Calls that may use only a part of the limit, so that they cannot starve delivery. */
export type LimitShare = 'sync' | 'directRead';

type Permit = { isGranted: true } | { isGranted: false; retryAfterMs: number };

/** The city's limit on calls from this backend, shared by all server instances. */
export interface CityRateLimiter {
  /** Counts one call against the limit, and against `share` if there is one. */
  requestPermit: (share?: LimitShare) => Promise<Permit>;
  /** Denies every permit for `durationMs`. */
  pauseCalls: (durationMs: number) => Promise<void>;
}

export function createCityRateLimiter(db: Database, callsPerMinute: number): CityRateLimiter {
  const createLimiter = (keyPrefix: string, percentage: number): RateLimiterPostgres =>
    createSharedLimiter(db, {
      keyPrefix,
      points: Math.max(1, Math.floor((callsPerMinute * percentage) / 100)),
      duration: WINDOW_SECONDS,
    });
  const totalLimiter = createLimiter('city', 100);
  const shareLimiters = {
    sync: createLimiter('citySync', 60),
    directRead: createLimiter('cityDirectRead', 30),
  };

  return {
    async requestPermit(share) {
      const pause = await totalLimiter.get(PAUSE_KEY);
      if (pause) return { isGranted: false, retryAfterMs: pause.msBeforeNext };
      if (!share) return consumePermit(totalLimiter);

      const sharePermit = await consumePermit(shareLimiters[share]);
      if (!sharePermit.isGranted) return sharePermit;
      const permit = await consumePermit(totalLimiter);
      if (!permit.isGranted) await shareLimiters[share].reward(CALLS_KEY);
      return permit;
    },

    async pauseCalls(durationMs) {
      // A block of 0 seconds would never expire.
      if (durationMs > 0) await totalLimiter.block(PAUSE_KEY, Math.ceil(durationMs / 1000));
    },
  };
}

async function consumePermit(limiter: RateLimiterPostgres): Promise<Permit> {
  try {
    await limiter.consume(CALLS_KEY);
    return { isGranted: true };
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    return { isGranted: false, retryAfterMs: error.msBeforeNext };
  }
}
