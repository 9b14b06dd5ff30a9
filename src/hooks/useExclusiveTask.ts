import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Ignores the call while an earlier task is still running, as after a double tap. */
  runExclusively: (task: () => Promise<void>) => Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const lockRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runExclusively(task: () => Promise<void>): Promise<void> {
    if (lockRef.current) return;
    lockRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      lockRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runExclusively };
}
