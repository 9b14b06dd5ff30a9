import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  tone?: 'success' | 'error' | 'progress';
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

interface ToastActions {
  /** Replaces the current toast and restarts the timeout. */
  showToast: (toast: Toast) => void;
  /** Shows a progress toast in place of the current one while `write` is slow to settle. */
  showProgressWhile: <Result>(write: Promise<Result>) => Promise<Result>;
}

const TOAST_TIMEOUT_MS = 5000;
const PROGRESS_DELAY_MS = 300;
const PROGRESS_TOAST: Toast = { tone: 'progress', title: 'Saving…' };

// Separate contexts, so that showing a toast re-renders only the component that draws it.
const ActionsContext = createContext<ToastActions | null>(null);
const CurrentToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [isWriteSlow, setIsWriteSlow] = useState(false);

  function showProgressWhile<Result>(write: Promise<Result>): Promise<Result> {
    const timer = setTimeout(() => setIsWriteSlow(true), PROGRESS_DELAY_MS);
    return write.finally(() => {
      clearTimeout(timer);
      setIsWriteSlow(false);
    });
  }

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.detail ?? ''}`);
    const timer = setTimeout(() => setToast(null), TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ActionsContext value={{ showToast: setToast, showProgressWhile }}>
      <CurrentToastContext value={isWriteSlow ? PROGRESS_TOAST : toast}>
        {children}
      </CurrentToastContext>
    </ActionsContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ActionsContext, 'ToastProvider');
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}
