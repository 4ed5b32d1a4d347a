import { useEffect, useState } from 'react';

const DOUBLE_TAP_WINDOW_MS = 400;

/** True just after mounting, while a tap may be the second half of a double tap on the last view. */
export function useDoubleTapGuard(isEnabled: boolean): boolean {
  const [isGuarding, setIsGuarding] = useState(isEnabled);

  useEffect(() => {
    if (!isGuarding) return;
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_WINDOW_MS);
    return (): void => clearTimeout(timer);
  }, [isGuarding]);

  return isGuarding;
}
