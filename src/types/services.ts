import type { ComponentType } from 'react';

import type { BackupFiles } from './backupFiles';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Dataset } from './model';
import type { ThemePreference } from './preferences';
import type { Repository } from './repository';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** The database as a whole. After `replace` or `delete`, `open` resolves to a new repository. */
export interface Database {
  /** Resolves to the same repository each time. After a rejection, the next call tries again. */
  open(): Promise<Repository>;
  /** Reads the records as they are, invalid ones too. It also works after `open` has rejected. */
  salvage(): Promise<Dataset>;
  /** Sets the database's files aside unchanged, in favor of a new database that holds `dataset`. */
  replace(dataset: Dataset, onProgress?: (fraction: number) => void): Promise<void>;
  /** Deletes the database's files, and those that `replace` has set aside. */
  delete(): Promise<void>;
}

/** Everything that differs between the phone, the browser preview and tests. */
export interface AppServices {
  database: Database;
  preferenceStorage: KeyValueStorage;
  backupFiles: BackupFiles;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Enlarges text beyond what the system's own text size does. */
  textScale: number;
  createId(): string;
  /** Extends `timeoutMs` where the phone's accessibility settings ask for more time. */
  getAccessibleTimeout(timeoutMs: number): Promise<number>;
  playTapHaptic(): void;
  applyNativeTheme(theme: ThemePreference): void;
}
