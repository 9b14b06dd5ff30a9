import { reportHandledError } from '@/services/reportHandledError';
import type { BackupFiles, PickedFile } from '@/types/backupFiles';

import { FileAccessError, type Backup } from './backupFormat';
import { readBackup } from './readBackup';

/** A temporary copy that cannot be deleted says nothing about the backup. */
function releaseFile(file: PickedFile): void {
  try {
    file.release();
  } catch (error) {
    reportHandledError('release a picked file', error);
  }
}

/**
 * Lets the user pick a file, and validates it. Resolves to null when the user cancels. `onProgress`
 * is first called, with 0, once a file is picked. `describeBackupError` explains any rejection.
 */
export async function pickBackup(
  backupFiles: Pick<BackupFiles, 'pickFile'>,
  onProgress?: (fraction: number) => void,
): Promise<Backup | null> {
  const file = await backupFiles.pickFile().catch((error) => {
    throw new FileAccessError('pick', error);
  });
  if (!file) return null;
  onProgress?.(0);
  return readBackup(file, onProgress).finally(() => releaseFile(file));
}
