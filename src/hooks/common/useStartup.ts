import { loadAsync as loadFontsAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { loadPreferences } from '@/services/preferences';
import { FONT_ASSETS } from '@/theme/fontAssets';
import type { Preferences } from '@/types/preferences';
import type { Repository } from '@/types/repository';
import type { AppServices } from '@/types/services';

interface StartupState {
  preferences: Preferences;
  database: PromiseSettledResult<Repository>;
  attemptCount: number;
}

interface Startup {
  /** Null until the first attempt has finished. */
  state: StartupState | null;
  retryStartup: () => void;
}

async function runStartup(services: AppServices): Promise<Omit<StartupState, 'attemptCount'>> {
  const pendingPreferences = loadPreferences(services.preferenceStorage);
  // A font that fails to load falls back to the system font.
  const [database] = await Promise.allSettled([
    services.openRepository(),
    loadFontsAsync(FONT_ASSETS),
  ]);
  return { preferences: await pendingPreferences, database };
}

export function useStartup(services: AppServices): Startup {
  const [state, setState] = useState<StartupState | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    void runStartup(services).then((result) => setState({ ...result, attemptCount }));
  }, [services, attemptCount]);

  // Counting from the finished attempt makes a double tap start one retry, not two connections.
  return { state, retryStartup: () => setAttemptCount((state?.attemptCount ?? 0) + 1) };
}
