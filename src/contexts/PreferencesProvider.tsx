import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { savePreferences } from '../services/preferences';
import type { Preferences } from '../types/preferences';
import { useServices } from './ServicesContext';
import { useToast } from './ToastProvider';
import { useRequiredContext } from './useRequiredContext';

interface PreferencesProviderProps {
  initialPreferences: Preferences;
  children: ReactNode;
}

interface PreferencesValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const Context = createContext<PreferencesValue | null>(null);

export function PreferencesProvider(props: PreferencesProviderProps): ReactElement {
  const { preferenceStorage } = useServices();
  const { showToast } = useToast();
  const [preferences, setPreferences] = useState(props.initialPreferences);

  const value = useMemo(() => {
    function updatePreferences(changes: Partial<Preferences>): void {
      const nextPreferences = { ...preferences, ...changes };
      setPreferences(nextPreferences);
      savePreferences(preferenceStorage, nextPreferences).catch(() =>
        showToast({
          tone: 'error',
          title: 'Couldn’t save this setting',
          detail: 'It applies until you close Unsnag.',
        }),
      );
    }
    return { preferences, updatePreferences };
  }, [preferences, preferenceStorage, showToast]);

  return <Context value={value}>{props.children}</Context>;
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(Context, 'PreferencesProvider');
}
