import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const ReopenDatabaseContext = createContext<(() => Promise<void>) | null>(null);

/** The returned function restarts the app on Home, or on the error screen. It never rejects. */
export function useReopenDatabase(): () => Promise<void> {
  return useRequiredContext(ReopenDatabaseContext, 'ReopenDatabaseContext');
}
