/** Resolves to `result` when the fake clock has advanced by `delayMs`. */
export function delayResult<Result>(result: Result, delayMs: number) {
  return new Promise<Result>((resolve) => setTimeout(resolve, delayMs, result));
}
