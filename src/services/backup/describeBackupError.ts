import { MAX_BACKUP_MEGABYTES, TEXT_LENGTHS, type Bounds } from '@/constants/limits';
import { RECORD_NOUNS } from '@/utils/backup/recordNouns';
import { formatNumber } from '@/utils/format/formatNumber';
import type { FieldName, FieldSchema } from '@/utils/validation/recordSchemas';

import {
  BackupError,
  FileAccessError,
  type BackupRejection,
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

function describeText({ min, max }: Bounds): string {
  return `text of ${min === 0 ? 'up' : min} to ${formatNumber(max)} characters`;
}

/** Completes "must be …". */
function describeRequirement(schema: FieldSchema): string {
  switch (schema.kind) {
    case 'id':
    case 'reference':
      return describeText(TEXT_LENGTHS.id);
    case 'text':
      return describeText(schema.bounds);
    case 'integer':
      return `a whole number from ${schema.bounds.min} to ${formatNumber(schema.bounds.max)}`;
    case 'timestamp':
    case 'optionalTimestamp':
      return 'a real date with a time and a time zone, like 2026-01-31T10:30:00+01:00';
    case 'color':
      return 'text like #5B84B1';
    case 'status':
      return '“open” or “solved”';
    case 'sortOrder':
      return 'a whole number';
  }
}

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
      return `can’t be read. Its ${FIELD_NOUNS[defect.field.name]} must be ${describeRequirement(defect.field)}`;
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
