import type { RateLimits } from '../src/http/rate-limiter.js';

const REQUEST_COUNT = 1_000_000_000;

/** For the dev server, tests and benchmarks, whose requests all come from one address. */
export const RAISED_RATE_LIMITS: Required<RateLimits> = {
  codesPerEmail: REQUEST_COUNT,
  codesPerIp: REQUEST_COUNT,
  publicReadsPerIp: REQUEST_COUNT,
  reportsPerUser: REQUEST_COUNT,
  uploadsPerUser: REQUEST_COUNT,
  analysesPerUser: REQUEST_COUNT,
};
