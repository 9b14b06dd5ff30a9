import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  tone?: 'success' | 'error';
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

interface ToastActions {
  /** Replaces the current toast and restarts the timeout. */
  showToast: (toast: Toast) => void;
}

const TOAST_TIMEOUT_MS = 5000;

// Separate contexts, so that showing a toast re-renders only the component that draws it.
const ActionsContext = createContext<ToastActions | null>(null);
const CurrentToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const actions = useMemo(() => ({ showToast: setToast }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.detail ?? ''}`);
    const timer = setTimeout(() => setToast(null), TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ActionsContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ActionsContext, 'ToastProvider');
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}
