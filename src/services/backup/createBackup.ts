import { MAX_BACKUP_BYTES } from '@/constants/limits';
import { TABLE_NAMES } from '@/constants/tables';
import type { ExportFile } from '@/types/backupFiles';
import type { DataContext } from '@/types/repository';

import { BACKUP_FORMAT, BACKUP_PREFIX, BACKUP_VERSION, BackupError } from './backupFormat';
import { createExportFile } from './exportFile';

/**
 * Encodes one batch at a time, so that years of records never sit in memory as objects or as one
 * string. Rejects rather than produce a file that is too large to be restored.
 */
export async function createBackup({ repository, getNow }: DataContext): Promise<ExportFile> {
  const now = getNow();
  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;

  function appendText(text: string): void {
    const chunk = encoder.encode(text);
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount > MAX_BACKUP_BYTES) throw new BackupError({ kind: 'tooLarge' });
  }

  appendText(`${BACKUP_PREFIX},"version":${BACKUP_VERSION},"exportedAt":"${now.toISOString()}"`);
  await repository.read(async (reader) => {
    for (const table of TABLE_NAMES) {
      let separator = '';
      appendText(`,"${table}":[`);
      await reader.exportTable(table, (records) => {
        const elementsWithoutBrackets = JSON.stringify(records).slice(1, -1);
        appendText(separator + elementsWithoutBrackets);
        separator = ',';
      });
      appendText(']');
    }
  });
  appendText('}');

  return createExportFile(BACKUP_FORMAT, 'json', now, chunks);
}
