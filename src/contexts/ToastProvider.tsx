import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { REPEAT_TAP_MS } from '@/constants/time';
import { reportHandledError } from '@/services/reportHandledError';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  tone?: 'success' | 'error' | 'progress';
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export interface CurrentToast extends Toast {
  id: number;
  /** It has expired and is invisible, but its frame still takes a late tap aimed at its action. */
  isClosing?: boolean;
}

interface ToastActions {
  /** Replaces the current toast and restarts the timeout. */
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
  /** Shows a progress toast in place of the current one while `write` is slow to settle. */
  showProgressWhile: <Result>(write: Promise<Result>) => Promise<Result>;
}

const TOAST_TIMEOUT_MS = 5000;
const PROGRESS_DELAY_MS = 300;
const PROGRESS_TOAST: CurrentToast = { id: 0, tone: 'progress', title: 'Saving…' };

// Separate contexts, so that showing a toast re-renders only the components that read it.
const ActionsContext = createContext<ToastActions | null>(null);
const CurrentToastContext = createContext<CurrentToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { getAccessibleTimeout } = useServices();
  const [toast, setToast] = useState<CurrentToast | null>(null);
  const [timeoutMs, setTimeoutMs] = useState(TOAST_TIMEOUT_MS);
  const [slowWrite, setSlowWrite] = useState<Promise<unknown> | null>(null);
  const lastIdRef = useRef(PROGRESS_TOAST.id);

  function showToast(nextToast: Toast): void {
    lastIdRef.current += 1;
    setToast({ ...nextToast, id: lastIdRef.current });
    AccessibilityInfo.announceForAccessibility(`${nextToast.title}. ${nextToast.detail ?? ''}`);
    // Read for each toast, because the setting can change while the app runs.
    getAccessibleTimeout(TOAST_TIMEOUT_MS).then(setTimeoutMs, (error) =>
      reportHandledError('toast timeout', error),
    );
  }

  function showProgressWhile<Result>(write: Promise<Result>): Promise<Result> {
    const timer = setTimeout(() => {
      setSlowWrite(write);
      AccessibilityInfo.announceForAccessibility(PROGRESS_TOAST.title);
    }, PROGRESS_DELAY_MS);
    return write.finally(() => {
      clearTimeout(timer);
      // Writes settle in order, so no slow one is pending once the latest has.
      setSlowWrite((latest) => (latest === write ? null : latest));
    });
  }

  useEffect(() => {
    if (!toast) return undefined;
    const replaceToast = (nextToast: CurrentToast | null): void =>
      setToast((current) => (current === toast ? nextToast : current));
    const timer = toast.isClosing
      ? setTimeout(() => replaceToast(null), REPEAT_TAP_MS)
      : setTimeout(() => replaceToast({ ...toast, isClosing: true }), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast, timeoutMs]);

  // Progress keeps the previous action in its position, where the toast draws it disabled.
  const currentToast = slowWrite ? { ...PROGRESS_TOAST, action: toast?.action } : toast;

  return (
    <ActionsContext value={{ showToast, dismissToast: () => setToast(null), showProgressWhile }}>
      <CurrentToastContext value={currentToast}>{children}</CurrentToastContext>
    </ActionsContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ActionsContext, 'ToastProvider');
}

export function useCurrentToast(): CurrentToast | null {
  return useContext(CurrentToastContext);
}
