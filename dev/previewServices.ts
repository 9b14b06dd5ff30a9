import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { AppServices } from '@/types/services';

import { addFault } from './faults';
import { createScenarioDatabase } from './scenarios';
import { browserBackupFiles } from './standIns/browserBackupFiles';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';

export function createPreviewServices(parameters: URLSearchParams): AppServices {
  return {
    database: addFault(createScenarioDatabase(parameters.get('scenario')), parameters.get('fault')),
    preferenceStorage: AsyncStorage,
    backupFiles: browserBackupFiles,
    DateTimePicker: BrowserDateTimePicker,
    // A browser has no text size setting.
    textScale: Number(parameters.get('fontScale') ?? 1),
    createId: randomUUID,
    // A browser has no setting for the time to take action.
    getAccessibleTimeout: async (timeoutMs) => timeoutMs,
    // A browser has no haptic engine.
    playTapHaptic: () => undefined,
    applyNativeTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  };
}
