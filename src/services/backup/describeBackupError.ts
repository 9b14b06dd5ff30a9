import { MAX_BACKUP_MEGABYTES } from '@/constants/limits';
import type { Dataset } from '@/types/model';
import { formatNumber } from '@/utils/format/formatNumber';

import type { BackupRejection } from './backupFormat';

const RECORD_NOUNS: Record<keyof Dataset, string> = {
  categories: 'Category',
  problems: 'Problem',
  occurrences: 'Event',
  solutions: 'Solution',
  presets: 'Preset',
  aliases: 'Other name',
  distinctions: 'Pair of different problems',
};

export function describeBackupError(rejection: BackupRejection): string {
  switch (rejection.kind) {
    case 'tooLarge':
      return `The file is over the limit of ${MAX_BACKUP_MEGABYTES} MB.`;
    case 'empty':
      return 'The file is empty. If it’s in cloud storage, download it first.';
    case 'notUtf8':
      return 'The file isn’t an Unsnag backup, or was saved again in an encoding other than UTF-8.';
    case 'malformedJson':
      return 'The file is incomplete or damaged. Try copying it to this phone again.';
    case 'notBackup':
      return 'The file isn’t an Unsnag backup. Look for one named like unsnag-backup-2026-01-31.json.';
    case 'newerVersion':
      return 'The file was saved by a newer version of Unsnag. Update the app to restore it.';
    case 'invalidHeader':
      return `The file is damaged: ${rejection.reason}.`;
    case 'invalidRecord':
      return `${RECORD_NOUNS[rejection.table]} ${formatNumber(rejection.index + 1)} in the file is invalid: ${rejection.reason}.`;
  }
}
