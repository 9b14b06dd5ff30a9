import {
  createContext,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { REPEAT_TAP_MS } from '@/constants/time';

import { useRequiredContext } from './useRequiredContext';

const StartContext = createContext<(() => void) | null>(null);
const IsActiveContext = createContext(false);

export function TapGuardProvider({ children }: { children: ReactNode }): ReactElement {
  const [isActive, setIsActive] = useState(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function startTapGuard(): void {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setIsActive(false), REPEAT_TAP_MS);
    setIsActive(true);
  }

  return (
    <StartContext value={startTapGuard}>
      <IsActiveContext value={isActive}>{children}</IsActiveContext>
    </StartContext>
  );
}

/** Returns a function to call when a tap moves or replaces controls. It discards a second tap. */
export function useStartTapGuard(): () => void {
  return useRequiredContext(StartContext, 'TapGuardProvider');
}

export function useIsTapGuardActive(): boolean {
  return useContext(IsActiveContext);
}
