import { createOpen311Client, type Open311Client } from '../../clients/open311/open311-client.js';
import type { Config } from '../../config.js';
import type { Database } from '../../db/database.js';
import { type CityRateLimiter, createCityRateLimiter } from './city-rate-limiter.js';

export interface CityConnection {
  open311: Open311Client;
  cityRateLimiter: CityRateLimiter;
}

export function createCityConnection(config: Config, db: Database): CityConnection {
  const cityRateLimiter = createCityRateLimiter(db, config.OPEN311_RATE_LIMIT_PER_MINUTE);
  const open311 = createOpen311Client({
    url: config.OPEN311_URL,
    apiKey: config.OPEN311_API_KEY,
    timeoutMs: config.OPEN311_TIMEOUT_MS,
    onRateLimited: cityRateLimiter.pauseCalls,
  });
  return { open311, cityRateLimiter };
}
