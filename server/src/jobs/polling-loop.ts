import { setTimeout as delay } from 'node:timers/promises';

interface PollingLoopOptions {
  intervalMs: number;
  /** Resolves to true if the next iteration should start at once. `signal` aborts at `stop`. */
  runIteration: (signal: AbortSignal) => Promise<boolean>;
  onError: (error: unknown) => void;
}

export interface PollingLoop {
  /** Skips the current or next delay. */
  skipDelay: () => void;
  /** Resolves when the current iteration has ended. */
  stop: () => Promise<void>;
}

export function startPollingLoop({
  intervalMs,
  runIteration,
  onError,
}: PollingLoopOptions): PollingLoop {
  const stopController = new AbortController();
  let delayController = new AbortController();

  async function runLoop(): Promise<void> {
    while (!stopController.signal.aborted) {
      delayController = new AbortController();
      const hasMoreWork = await runIteration(stopController.signal).catch(onError);
      if (hasMoreWork) continue;

      // The promise rejects when its signal aborts, which only ends the delay.
      await delay(intervalMs, undefined, { signal: delayController.signal }).catch(() => {});
    }
  }
  const completion = runLoop();

  return {
    skipDelay: () => delayController.abort(),
    stop() {
      stopController.abort();
      delayController.abort();
      return completion;
    },
  };
}
