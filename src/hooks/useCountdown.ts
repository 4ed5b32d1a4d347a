import { useEffect, useState } from 'react';

/** Counts down by the clock, so time spent in the mail app counts too. */
export function useCountdown(durationSeconds: number): [secondsLeft: number, restart: () => void] {
  const [nowMs, setNowMs] = useState(Date.now);
  const [startMs, setStartMs] = useState(nowMs);
  const secondsLeft = Math.max(0, durationSeconds - Math.round((nowMs - startMs) / 1000));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return (): void => clearInterval(timer);
  }, [isRunning]);

  function restartCountdown(): void {
    setStartMs(Date.now());
    setNowMs(Date.now());
  }

  return [secondsLeft, restartCountdown];
}
