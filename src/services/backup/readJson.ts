import { MAX_BACKUP_BYTES } from '@/constants/limits';
import { TABLE_NAMES } from '@/constants/tables';
import type { PickedFile } from '@/types/backupFiles';

import { BACKUP_FORMAT, BACKUP_PREFIX, BackupError } from './backupFormat';

export type ReadableFile = Omit<PickedFile, 'release'>;

const HEAD_BYTE_COUNT = 64 * 1024;

/** Whatever order a tool has given the keys, one of these strings comes early. */
const BACKUP_MARKER_PATTERN = new RegExp(`"(${[BACKUP_FORMAT, ...TABLE_NAMES].join('|')})"`);

function assertBackupHead(bytes: Uint8Array): void {
  const head = new TextDecoder().decode(bytes).trimStart();
  if (head === '') throw new BackupError({ kind: 'empty' });
  if (head.startsWith('{') && BACKUP_MARKER_PATTERN.test(head)) return;
  if (BACKUP_PREFIX.startsWith(head)) throw new BackupError({ kind: 'malformedJson' });
  // In UTF-16, each ASCII character is paired with a zero byte.
  const isUtf16Backup = head.includes([...BACKUP_FORMAT].join('\0'));
  throw new BackupError({ kind: isUtf16Backup ? 'notUtf8' : 'notBackup' });
}

function parseJson(text: string): Record<string, unknown> {
  try {
    // `trimStart` also removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch {
    throw new BackupError({ kind: 'malformedJson' });
  }
}

/** An invalid byte is decoded as U+FFFD, which takes three bytes, so the text outgrows its file. */
function hasInvalidBytes(text: string, byteCount: number): boolean {
  if (byteCount === 0 || !text.includes('\uFFFD')) return false;
  return new TextEncoder().encode(text).length > byteCount;
}

/** Returns the file's JSON object. Only a file that starts like a backup is read to its end. */
export async function readJson(file: ReadableFile): Promise<Record<string, unknown>> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError({ kind: 'tooLarge' });
  assertBackupHead(await file.readHead(HEAD_BYTE_COUNT));
  const text = await file.readText();
  const json = parseJson(text);
  if (hasInvalidBytes(text, file.byteCount)) throw new BackupError({ kind: 'notUtf8' });
  return json;
}
