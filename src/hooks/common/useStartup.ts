import { loadAsync as loadFontsAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { loadPreferences } from '@/services/preferences';
import { canRepairDatabase } from '@/services/recovery';
import { reportHandledError } from '@/services/reportHandledError';
import { watchForCorruption } from '@/services/watchForCorruption';
import { FONT_ASSETS } from '@/theme/fontAssets';
import type { Preferences } from '@/types/preferences';
import type { Repository } from '@/types/repository';
import type { AppServices, Database } from '@/types/services';

export interface DatabaseFailure {
  status: 'failed';
  error: unknown;
  canRepair: boolean;
}

type DatabaseState = { status: 'open'; repository: Repository } | DatabaseFailure;

interface Startup {
  preferences: Preferences;
  databaseState: DatabaseState;
  /** Changes with each reopening. As a React key, it discards every screen and cached result. */
  sessionKey: number;
  reopenDatabase: () => Promise<void>;
}

function openDatabase(
  database: Database,
  setState: (state: DatabaseState) => void,
): Promise<DatabaseState> {
  return database.open().then(
    (repository) => ({
      status: 'open',
      repository: watchForCorruption(repository, (error) =>
        // Start-up has read every record table, so later damage nearly always lies elsewhere.
        setState({ status: 'failed', error, canRepair: true }),
      ),
    }),
    async (error) => {
      reportHandledError('openDatabase', error);
      return { status: 'failed', error, canRepair: await canRepairDatabase(database, error) };
    },
  );
}

/** A font that fails to load falls back to the system font. */
function loadFonts(): Promise<void> {
  return loadFontsAsync(FONT_ASSETS).catch((error) => reportHandledError('loadFonts', error));
}

/** Returns null until the fonts and preferences have loaded, and the database has opened or failed. */
export function useStartup({ database, preferenceStorage }: AppServices): Startup | null {
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  const [databaseState, setDatabaseState] = useState<DatabaseState | null>(null);
  const [sessionKey, setSessionKey] = useState(0);

  useEffect(() => {
    void openDatabase(database, setDatabaseState).then(setDatabaseState);
    void Promise.all([loadPreferences(preferenceStorage), loadFonts()]).then(([loaded]) =>
      setPreferences(loaded),
    );
  }, [database, preferenceStorage]);

  async function reopenDatabase(): Promise<void> {
    setDatabaseState(await openDatabase(database, setDatabaseState));
    setSessionKey((key) => key + 1);
  }

  return preferences && databaseState && { preferences, databaseState, sessionKey, reopenDatabase };
}
