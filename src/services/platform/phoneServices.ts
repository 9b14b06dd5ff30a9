import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { AppServices } from '@/types/services';

import { getAccessibleTimeout } from './accessibleTimeout';
import { backupFiles } from './backupFiles';
import { playTapHaptic } from './haptics';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createPhoneDatabase } from './phoneDatabase';

export const phoneServices: AppServices = {
  database: createPhoneDatabase(),
  preferenceStorage: AsyncStorage,
  backupFiles,
  DateTimePicker: NativeDateTimePicker,
  textScale: 1,
  createId: randomUUID,
  getAccessibleTimeout,
  playTapHaptic,
  applyNativeTheme: (theme) =>
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
