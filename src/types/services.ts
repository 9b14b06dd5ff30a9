import type { ComponentType } from 'react';

import type { CalendarSettings, ColorScheme, ThemePreference } from './preferences';
import type { Repository } from './repository';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface DateTimePickerProps {
  value: Date;
  maximumDate: Date;
  calendar: CalendarSettings;
  colorScheme: ColorScheme;
  onChange: (value: Date) => void;
  /** Called by pickers that are dialogs. An inline picker stays until its parent unmounts it. */
  onClose: () => void;
}

export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, on platforms whose picker makes one. */
  release(): void;
}

export interface BackupFiles {
  shareFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteCachedFiles(): void;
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
