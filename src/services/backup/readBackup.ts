import { parseTimestamp } from '@/utils/validation/parseTimestamp';

import { BACKUP_FORMAT, BACKUP_VERSION, BackupError, type Backup } from './backupFormat';
import { parseDataset } from './parseDataset';
import { readJson, type ReadableFile } from './readJson';

/** Converts a document of any supported version to `BACKUP_VERSION`. */
function upgradeDocument(document: Record<string, unknown>): Record<string, unknown> {
  const { format, version } = document;
  if (format !== BACKUP_FORMAT) throw new BackupError({ kind: 'notBackup' });
  if (version === BACKUP_VERSION) return document;
  if (version === 1) return { ...document, version: 2, aliases: [], distinctions: [] };
  const isNewer = typeof version === 'number' && version > BACKUP_VERSION;
  throw new BackupError({ kind: isNewer ? 'newerVersion' : 'invalidVersion' });
}

/** Validates a whole backup file without touching the database. Rejects with a `BackupError`. */
export async function readBackup(
  file: ReadableFile,
  onProgress?: (fraction: number) => void,
): Promise<Backup> {
  const document = upgradeDocument(await readJson(file));
  const exportedAt = parseTimestamp(document.exportedAt);
  if (!exportedAt) throw new BackupError({ kind: 'invalidExportTime' });
  return { exportedAt, dataset: await parseDataset(document, { onProgress }) };
}
