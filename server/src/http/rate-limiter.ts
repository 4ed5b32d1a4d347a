import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database.js';
import { createSharedLimiter, type LimiterOptions } from '../db/shared-limiter.js';
import { HttpError } from './http-error.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;
const DAY_SECONDS = 86_400;

const RATE_LIMIT_RULES = {
  codesPerEmail: { points: 5, duration: HOUR_SECONDS },
  codesPerIp: { points: 60, duration: HOUR_SECONDS },
  publicReadsPerIp: { points: 600, duration: MINUTE_SECONDS },
  reportsPerUser: { points: 100, duration: DAY_SECONDS },
  uploadsPerUser: { points: 300, duration: DAY_SECONDS },
  analysesPerUser: { points: 300, duration: DAY_SECONDS },
};

type RateLimitName = keyof typeof RATE_LIMIT_RULES;

/** Request counts that replace those of the default rules. */
export type RateLimits = Partial<Record<RateLimitName, number>>;

export interface RateLimiter {
  /** Counts one request for `key`, and throws a 429 HttpError past the limit. */
  consume(name: RateLimitName, key: string): Promise<void>;
  deleteCounters(key: string): Promise<void>;
}

export function createRateLimiter(db: Database, limits: RateLimits = {}): RateLimiter {
  const getOptions = (name: RateLimitName): LimiterOptions => ({
    keyPrefix: name,
    points: limits[name] ?? RATE_LIMIT_RULES[name].points,
    duration: RATE_LIMIT_RULES[name].duration,
  });
  const limiters = {
    codesPerEmail: createSharedLimiter(db, getOptions('codesPerEmail')),
    codesPerIp: createSharedLimiter(db, getOptions('codesPerIp')),
    // Counted per instance, because a database write would cost more than the read that it limits.
    publicReadsPerIp: new RateLimiterMemory(getOptions('publicReadsPerIp')),
    reportsPerUser: createSharedLimiter(db, getOptions('reportsPerUser')),
    uploadsPerUser: createSharedLimiter(db, getOptions('uploadsPerUser')),
    analysesPerUser: createSharedLimiter(db, getOptions('analysesPerUser')),
  };

  return {
    async consume(name, key) {
      try {
        await limiters[name].consume(key);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const seconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
        throw new HttpError(429, 'rate_limited', `Limit ${name} exceeded; retry in ${seconds} s`, {
          headers: { 'Retry-After': String(seconds) },
        });
      }
    },
    async deleteCounters(key) {
      for (const limiter of Object.values(limiters)) await limiter.delete(key);
    },
  };
}
