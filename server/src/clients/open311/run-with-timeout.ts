import { Open311Error } from './open311-error.js';

/**
 * Passes `run` a signal that aborts after `timeoutMs`. It replaces AbortSignal.timeout(), which
 * Node 20 can garbage-collect when only AbortSignal.any() references it.
 */
export async function runWithTimeout<T>(
  timeoutMs: number,
  run: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort(new Open311Error('timeout', `The call exceeded timeoutMs ${timeoutMs}`));
  }, timeoutMs);
  try {
    return await run(controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
