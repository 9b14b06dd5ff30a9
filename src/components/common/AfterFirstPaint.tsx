import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its children in a second, interruptible render, so that the top of a screen shows sooner. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
