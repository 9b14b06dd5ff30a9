import moment from 'moment';

import type { ExportFile } from '@/types/backupFiles';

function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Names the file `<baseName>-<local date>.<format>`. */
export function createExportFile(
  baseName: string,
  format: ExportFile['format'],
  now: Date,
  chunks: Uint8Array[],
): ExportFile {
  const fileName = `${baseName}-${moment(now).format('YYYY-MM-DD')}.${format}`;
  return { fileName, format, bytes: concatenateBytes(chunks) };
}
