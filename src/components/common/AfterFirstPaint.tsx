import { useEffect, useState, type ReactNode } from 'react';

/**
 * Mounts its children one frame late, so that the top of a screen shows sooner. Not
 * `useDeferredValue`, whose low-priority render can be postponed for as long as the user types.
 */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsPainted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isPainted ? children : null;
}
