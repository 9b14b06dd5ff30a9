import type { ComponentType } from 'react';

import type { BackupFiles } from './backupFiles';
import type { DateTimePickerProps } from './dateTimePicker';
import type { ThemePreference } from './preferences';
import type { Repository } from './repository';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Everything that differs between the phone, the browser preview and tests. */
export interface AppServices {
  openRepository(): Promise<Repository>;
  preferenceStorage: KeyValueStorage;
  backupFiles: BackupFiles;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Enlarges text beyond what the system's own text size does. */
  textScale: number;
  createId(): string;
  playTapHaptic(): void;
  applyNativeTheme(theme: ThemePreference): void;
}
