/** Resolves to the result of `task`, or to null after `timeoutMs`, when its signal is aborted. */
export async function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
): Promise<Result | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const timeout = new Promise<null>((resolve) => {
    controller.signal.addEventListener('abort', () => resolve(null));
  });
  try {
    return await Promise.race([timeout, task(controller.signal)]);
  } finally {
    clearTimeout(timer);
  }
}
