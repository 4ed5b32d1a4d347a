import { setTimeout as delay } from 'node:timers/promises';
import type { CityRateLimiter, LimitShare } from './city-rate-limiter.js';

const RETRY_DELAYS_MS = [250, 1000];

interface ReadOptions {
  cityRateLimiter: CityRateLimiter;
  share?: LimitShare;
  signal: AbortSignal;
}

/**
 * Runs one city read for a background job. It waits for the rate limit and repeats a failed read,
 * so that one failure does not discard the earlier calls of a sequence.
 */
export async function readWithRetries<T>(options: ReadOptions, read: () => Promise<T>): Promise<T> {
  for (const retryDelayMs of RETRY_DELAYS_MS) {
    try {
      return await readWithPermit(options, read);
    } catch {
      await delay(retryDelayMs, undefined, { signal: options.signal });
    }
  }
  return readWithPermit(options, read);
}

async function readWithPermit<T>(
  { cityRateLimiter, share, signal }: ReadOptions,
  read: () => Promise<T>,
): Promise<T> {
  for (;;) {
    const permit = await cityRateLimiter.requestPermit(share);
    if (permit.isGranted) return read();
    await delay(permit.retryAfterMs, undefined, { signal });
  }
}
