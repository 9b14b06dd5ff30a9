import type { Dataset, TableName, Timestamp } from '@/types/model';
import type { Field } from '@/utils/validation/recordSchemas';

export const BACKUP_FORMAT = 'unsnag-backup';
export const BACKUP_VERSION = 2;

/** The first characters of every file that the app writes. */
export const BACKUP_PREFIX = `{"format":"${BACKUP_FORMAT}"`;

export interface Backup {
  exportedAt: Timestamp;
  dataset: Dataset;
}

export type RecordDefect =
  | { kind: 'notObject' | 'duplicate' | 'activeSolutionOfOpenProblem' }
  | { kind: 'invalidField'; field: Field }
  | { kind: 'brokenReference'; targetTable: TableName };

export type DefectHandler = (table: TableName, index: number, defect: RecordDefect) => void;

export type BackupRejection =
  | { kind: 'tooLarge' | 'empty' | 'notUtf8' | 'malformedJson' | 'notBackup' }
  | { kind: 'newerVersion' | 'invalidVersion' | 'invalidExportTime' }
  | { kind: 'missingTable'; table: TableName }
  | { kind: 'invalidRecord'; table: TableName; index: number; defect: RecordDefect };

export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(readonly rejection: BackupRejection) {
    super(`backup rejected: ${JSON.stringify(rejection)}`);
  }
}

/** A failure of the system's picker, share sheet or storage, as opposed to the data or the database. */
export class FileAccessError extends Error {
  override readonly name = 'FileAccessError';

  constructor(
    readonly operation: 'pick' | 'write' | 'share',
    cause: unknown,
  ) {
    super(`file operation "${operation}" failed: ${String(cause)}`, { cause });
  }
}

export function throwInvalidRecord(table: TableName, index: number, defect: RecordDefect): never {
  throw new BackupError({ kind: 'invalidRecord', table, index, defect });
}
