import {
  createContext,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import { savePreferences } from '../services/preferences';
import type { Preferences } from '../types/preferences';
import { useServices } from './ServicesContext';
import { useToast, type Toast } from './ToastProvider';
import { useRequiredContext } from './useRequiredContext';

interface PreferencesProviderProps {
  initialPreferences: Preferences;
  children: ReactNode;
}

/** A store rather than state, so that a change re-renders only the readers of that preference. */
interface PreferencesStore {
  getPreferences: () => Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
  subscribe: (listener: () => void) => () => void;
}

const SAVE_FAILURE_TOAST: Toast = {
  tone: 'error',
  title: 'Couldn’t save this setting',
  detail: 'It applies until you close Unsnag.',
};

const Context = createContext<PreferencesStore | null>(null);

function createStore(
  initialPreferences: Preferences,
  onChange: (preferences: Preferences) => void,
): PreferencesStore {
  const listeners = new Set<() => void>();
  let preferences = initialPreferences;
  return {
    getPreferences: () => preferences,
    updatePreferences(changes) {
      preferences = { ...preferences, ...changes };
      listeners.forEach((listener) => listener());
      onChange(preferences);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function PreferencesProvider({
  initialPreferences,
  children,
}: PreferencesProviderProps): ReactElement {
  const { preferenceStorage } = useServices();
  const { showToast } = useToast();
  const [store] = useState(() =>
    createStore(initialPreferences, (preferences) =>
      savePreferences(preferenceStorage, preferences).catch(() => showToast(SAVE_FAILURE_TOAST)),
    ),
  );
  return <Context value={store}>{children}</Context>;
}

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  const { subscribe, getPreferences } = useRequiredContext(Context, 'PreferencesProvider');
  return useSyncExternalStore(subscribe, () => getPreferences()[key]);
}

export function useUpdatePreferences(): PreferencesStore['updatePreferences'] {
  return useRequiredContext(Context, 'PreferencesProvider').updatePreferences;
}
