import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance } from 'react-native';

import { openSqliteRepository } from '@/services/sqlite/openSqliteRepository';
import type { AppServices } from '@/types/services';

import { backupFiles } from './backupFiles';
import { playTapHaptic } from './haptics';
import { NativeDateTimePicker } from './NativeDateTimePicker';

const DATABASE_NAME = 'unsnag.db';

export const phoneServices: AppServices = {
  openRepository: async () => openSqliteRepository(await openDatabaseAsync(DATABASE_NAME)),
  preferenceStorage: AsyncStorage,
  backupFiles,
  DateTimePicker: NativeDateTimePicker,
  textScale: 1,
  createId: randomUUID,
  playTapHaptic,
  applyNativeTheme: (theme) =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
