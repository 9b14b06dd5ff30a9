import { MAX_BACKUP_MEGABYTES } from '@/constants/limits';
import { RECORD_NOUNS } from '@/utils/backup/recordNouns';
import { formatNumber } from '@/utils/format/formatNumber';

import {
  BackupError,
  FileAccessError,
  type BackupRejection,
  type FieldName,
  type RecordDefect,
} from './backupFormat';

const FIELD_NOUNS: Record<FieldName, string> = {
  id: 'ID',
  name: 'name',
  title: 'title',
  label: 'label',
  color: 'color',
  status: 'status',
  minutes: 'minutes',
  severity: 'severity',
  context: 'context',
  note: 'note',
  intervention: 'description',
  sortOrder: 'position',
  categoryId: 'category',
  problemId: 'problem',
  otherProblemId: 'second problem',
  occurredAt: 'date',
  solvedAt: 'date',
  reopenedAt: 'reopening date',
  createdAt: 'creation date',
  updatedAt: 'date of last change',
};

const FILE_ACCESS_MESSAGES: Record<FileAccessError['operation'], string> = {
  pick: 'The phone’s file picker didn’t work. Please try again.',
  write: 'Check that your phone has free storage, or pick another folder.',
  share: 'Check that your phone has free storage, and try again.',
};

/** Returns a predicate for a sentence whose subject is the record. */
function describeDefect(defect: RecordDefect): string {
  switch (defect.kind) {
    case 'notObject':
      return 'can’t be read';
    case 'duplicate':
      return 'appears twice';
    case 'activeSolutionOfOpenProblem':
      return 'belongs to an open problem, but has no reopening date';
    case 'invalidField':
      return `can’t be read. Its ${FIELD_NOUNS[defect.field]} must be ${defect.requirement}`;
    case 'brokenReference':
      return `belongs to a ${RECORD_NOUNS[defect.targetTable].singular} that isn’t in the file`;
  }
}

function describeRejection(rejection: BackupRejection): string {
  switch (rejection.kind) {
    case 'tooLarge':
      return `The file is over the limit of ${MAX_BACKUP_MEGABYTES} MB.`;
    case 'empty':
      return 'The file is empty. If it’s in cloud storage, download it first.';
    case 'notUtf8':
      return 'The file’s text isn’t in UTF-8. Use the original backup, or save this one again as UTF-8.';
    case 'malformedJson':
      return 'The file is incomplete or damaged. Try copying it to this phone again.';
    case 'notBackup':
      return 'The file isn’t an Unsnag backup. Look for one named like unsnag-backup-2026-01-31.json.';
    case 'newerVersion':
      return 'The file was saved by a newer version of Unsnag. Update the app to restore it.';
    case 'invalidVersion':
      return 'The file is damaged: its version number can’t be read.';
    case 'invalidExportTime':
      return 'The file is damaged: the date it was saved must have a time and a time zone.';
    case 'missingTable':
      return `The file is damaged: its list of ${RECORD_NOUNS[rejection.table].plural} is missing.`;
    case 'invalidRecord': {
      const record = `${RECORD_NOUNS[rejection.table].singular} ${formatNumber(rejection.index + 1)}`;
      return `The file is damaged: ${record} ${describeDefect(rejection.defect)}.`;
    }
  }
}

/** Returns the cause of any rejection of `pickBackup`, in whole sentences for the user. */
export function describeBackupError(error: unknown): string {
  if (error instanceof BackupError) return describeRejection(error.rejection);
  if (error instanceof FileAccessError) return FILE_ACCESS_MESSAGES[error.operation];
  return 'The file couldn’t be read. If it’s in cloud storage, download it first.';
}

/** Returns the cause of a failure to create or save a backup or a CSV file. */
export function describeExportError(error: unknown): string {
  const isFileError = error instanceof BackupError || error instanceof FileAccessError;
  return isFileError ? describeBackupError(error) : 'Your data couldn’t be read. Please try again.';
}
