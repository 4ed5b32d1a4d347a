import { setTimeout as delay } from 'node:timers/promises';

/** Polls `getValue` and returns its first truthy result. It also runs outside Vitest. */
export async function waitUntil<T>(
  getValue: () => T | Promise<T>,
  { timeoutMs = 25_000, intervalMs = 20 } = {},
) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await delay(intervalMs);
  }
  throw new Error(
    `The condition was still false after timeoutMs ${timeoutMs}: ${String(getValue)}`,
  );
}
