import { z } from 'zod';

import type { Preferences } from '@/types/preferences';
import type { KeyValueStorage } from '@/types/services';

import { reportHandledError } from './reportHandledError';

const STORAGE_KEY = 'unsnag.preferences';

const preferencesSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']).catch('system'),
  problemsSort: z.enum(['time', 'count', 'recent']).catch('time'),
  showSolved: z.boolean().catch(false),
  analyticsPeriod: z.enum(['7d', '30d', '90d', '12m', 'all']).catch('30d'),
});

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});

/** Never rejects: each missing or unreadable field falls back to its default. */
export async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  try {
    return preferencesSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
  } catch (error) {
    reportHandledError('loadPreferences', error);
    return DEFAULT_PREFERENCES;
  }
}

export function savePreferences(storage: KeyValueStorage, preferences: Preferences): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
