import { setTimeout as delay } from 'node:timers/promises';

interface PollingLoopOptions {
  intervalMs: number;
  /** Resolves to true if the next iteration should start at once. `signal` aborts at `stop`. */
  runIteration: (signal: AbortSignal) => Promise<boolean>;
  onError: (error: unknown) => void;
}

export interface PollingLoop {
  /** Skips the current or next wait. */
  wake: () => void;
  /** Resolves when the current iteration has ended. */
  stop: () => Promise<void>;
}

export function startPollingLoop({
  intervalMs,
  runIteration,
  onError,
}: PollingLoopOptions): PollingLoop {
  const shutdown = new AbortController();
  let wait = new AbortController();

  async function runLoop(): Promise<void> {
    while (!shutdown.signal.aborted) {
      wait = new AbortController();
      const hasMoreWork = await runIteration(shutdown.signal).catch(onError);
      if (!hasMoreWork) await delay(intervalMs, undefined, { signal: wait.signal }).catch(() => {});
    }
  }
  const completion = runLoop();

  return {
    wake: () => wait.abort(),
    stop() {
      shutdown.abort();
      wait.abort();
      return completion;
    },
  };
}
