import { useRef, useState } from 'react';

import { reportHandledError } from '@/services/reportHandledError';

interface Lock {
  isLocked: boolean;
  /** Runs `task` unless an earlier one is still running, as after a double tap. Never rejects. */
  runWithLock: (task: () => Promise<unknown>) => Promise<void>;
}

export function useLock(): Lock {
  // The state changes only with the next render, which can come after a second tap.
  const isLockedRef = useRef(false);
  const [isLocked, setIsLocked] = useState(false);

  function setLock(value: boolean): void {
    isLockedRef.current = value;
    setIsLocked(value);
  }

  async function runWithLock(task: () => Promise<unknown>): Promise<void> {
    if (isLockedRef.current) return;
    setLock(true);
    await task()
      .catch((error) => reportHandledError('locked task', error))
      .finally(() => setLock(false));
  }

  return { isLocked, runWithLock };
}
