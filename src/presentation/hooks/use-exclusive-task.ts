import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Ignores `task` while another is running, even when a second tap precedes the next render. */
  runTask: (task: () => Promise<void>) => void;
}

export function useExclusiveTask(): ExclusiveTask {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runTask(task: () => Promise<void>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void task().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runTask };
}
