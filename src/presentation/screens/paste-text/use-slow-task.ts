import { useEffect, useState } from 'react';

const SLOW_TASK_MS = 300;

/** Returns true once `isRunning` has lasted long enough for a progress view not to flicker. */
export function useSlowTask(isRunning: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  if (isSlow && !isRunning) setIsSlow(false);

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SLOW_TASK_MS);
    return () => clearTimeout(timer);
  }, [isRunning]);

  return isSlow;
}
