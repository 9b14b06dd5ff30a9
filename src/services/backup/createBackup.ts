import moment from 'moment';

import { MAX_BACKUP_BYTES } from '../../constants/limits';
import type { DataContext } from '../../types/repository';
import { BACKUP_FORMAT, BACKUP_VERSION, BackupError } from './backupFormat';

export interface BackupFile {
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Rejects rather than produce a file that is too large to be restored. */
export async function createBackup({ repository, getNow }: DataContext): Promise<BackupFile> {
  const now = getNow();
  const dataset = await repository.read((reader) => reader.exportDataset());
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt: now.toISOString() };
  const bytes = new TextEncoder().encode(JSON.stringify({ ...header, ...dataset }));
  if (bytes.length > MAX_BACKUP_BYTES) throw new BackupError({ kind: 'tooLarge' });
  return { fileName: `${BACKUP_FORMAT}-${moment(now).format('YYYY-MM-DD')}.json`, bytes };
}
