import { createContext, useState, type ReactElement, type ReactNode } from 'react';

import { savePreferences } from '@/services/preferences';
import { reportHandledError } from '@/services/reportHandledError';
import type { Preferences } from '@/types/preferences';

import { useServices } from './ServicesContext';
import { useToast } from './ToastProvider';
import { useRequiredContext } from './useRequiredContext';

interface PreferencesProviderProps {
  initialPreferences: Preferences;
  children: ReactNode;
}

interface PreferencesValue extends Preferences {
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const Context = createContext<PreferencesValue | null>(null);

export function PreferencesProvider({
  initialPreferences,
  children,
}: PreferencesProviderProps): ReactElement {
  const { preferenceStorage } = useServices();
  const { showToast } = useToast();
  const [preferences, setPreferences] = useState(initialPreferences);

  function updatePreferences(changes: Partial<Preferences>): void {
    const nextPreferences = { ...preferences, ...changes };
    setPreferences(nextPreferences);
    savePreferences(preferenceStorage, nextPreferences).catch((error) => {
      reportHandledError('savePreferences', error);
      showToast({
        tone: 'error',
        title: 'Couldn’t save this setting',
        detail: 'It applies until you close Unsnag.',
      });
    });
  }

  return <Context value={{ ...preferences, updatePreferences }}>{children}</Context>;
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(Context, 'PreferencesProvider');
}
