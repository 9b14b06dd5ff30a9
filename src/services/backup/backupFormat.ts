import type { Dataset, Timestamp } from '@/types/model';

export const BACKUP_FORMAT = 'unsnag-backup';
export const BACKUP_VERSION = 2;

export interface Backup {
  exportedAt: Timestamp;
  dataset: Dataset;
}

export type BackupRejection =
  | { kind: 'tooLarge' | 'empty' | 'notUtf8' | 'malformedJson' | 'notBackup' | 'newerVersion' }
  | { kind: 'invalidHeader'; reason: string }
  | { kind: 'invalidRecord'; table: keyof Dataset; index: number; reason: string };

export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(readonly rejection: BackupRejection) {
    super(`backup rejected: ${JSON.stringify(rejection)}`);
  }
}
