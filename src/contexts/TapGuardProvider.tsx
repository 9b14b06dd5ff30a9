import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { REPEAT_TAP_MS } from '@/constants/time';

import { useRequiredContext } from './useRequiredContext';

/** Measured from the bottom left corner, the only one that an iOS modal shares with the screen. */
export interface TouchPoint {
  left: number;
  bottom: number;
}

interface TapGuardActions {
  recordTouch: (point: TouchPoint) => void;
  startTapGuard: () => void;
  /** Starts the guard only if the last touch was at most `maxBottom` above the bottom edge. */
  startTapGuardBelow: (maxBottom: number) => void;
}

const ActionsContext = createContext<TapGuardActions | null>(null);
const GuardedPointContext = createContext<TouchPoint | null>(null);

/**
 * Discards the second tap of a double tap when the first one moved or replaced controls. For
 * `REPEAT_TAP_MS` after such a change, each route's `TapGuardLayer` covers the last touch point.
 */
export function TapGuardProvider({ children }: { children: ReactNode }): ReactElement {
  const lastTouchRef = useRef<TouchPoint | null>(null);
  const [guardedPoint, setGuardedPoint] = useState<TouchPoint | null>(null);

  useEffect(() => {
    if (!guardedPoint) return undefined;
    const timer = setTimeout(() => setGuardedPoint(null), REPEAT_TAP_MS);
    return () => clearTimeout(timer);
  }, [guardedPoint]);

  function recordTouch(point: TouchPoint): void {
    lastTouchRef.current = point;
  }

  function startTapGuardBelow(maxBottom: number): void {
    const point = lastTouchRef.current;
    // A copy, so that a second change after the same touch restarts the timeout.
    if (point && point.bottom <= maxBottom) setGuardedPoint({ ...point });
  }

  function startTapGuard(): void {
    startTapGuardBelow(Infinity);
  }

  return (
    <ActionsContext value={{ recordTouch, startTapGuard, startTapGuardBelow }}>
      <GuardedPointContext value={guardedPoint}>{children}</GuardedPointContext>
    </ActionsContext>
  );
}

export function useTapGuardActions(): TapGuardActions {
  return useRequiredContext(ActionsContext, 'TapGuardProvider');
}

/** Returns a function for a press handler that moves or replaces controls, as by collapsing a list. */
export function useStartTapGuard(): () => void {
  return useTapGuardActions().startTapGuard;
}

/** Starts the guard, within the same frame, on mount, on unmount and when `contentKey` changes. */
export function useTapGuard(contentKey?: unknown): void {
  const startTapGuard = useEffectEvent(useStartTapGuard());
  useLayoutEffect(() => {
    startTapGuard();
    return () => startTapGuard();
  }, [contentKey]);
}

export function useGuardedPoint(): TouchPoint | null {
  return useContext(GuardedPointContext);
}
