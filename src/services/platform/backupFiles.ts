import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { reportHandledError } from '@/services/reportHandledError';
import type { BackupFiles, ExportFile, PickedDirectory, PickedFile } from '@/types/backupFiles';

const FILE_TYPES: Record<ExportFile['format'], { mimeType: string; UTI: string }> = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** Android's code and iOS's. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function ignoreCancellation(error: { code?: string }): null {
  if (CANCELLATION_CODES.includes(error.code)) return null;
  throw error;
}

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'backups');
}

function deleteCachedFiles(): void {
  const directory = getCacheDirectory();
  if (directory.exists) directory.delete();
}

/** The file stays in the cache until the next start-up: an Android app may read it much later. */
async function shareFile({ fileName, format, bytes }: ExportFile): Promise<void> {
  const file = new File(getCacheDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  // On Android, `write` ignores a short write to a local file, as on a nearly full disk.
  if (file.size !== bytes.length) {
    throw new Error(`${fileName} must have ${bytes.length} bytes, received ${file.size}`);
  }
  await shareAsync(file.uri, FILE_TYPES[format]);
}

function writeFile(directory: Directory, { fileName, format, bytes }: ExportFile): void {
  const file = directory.createFile(fileName, FILE_TYPES[format].mimeType);
  try {
    file.write(bytes);
  } catch (error) {
    // A partial file would look like a backup.
    file.delete();
    throw error;
  }
}

async function pickDirectory(): Promise<PickedDirectory | null> {
  const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation);
  return directory && { writeFile: (file) => writeFile(directory, file) };
}

function readThroughHandle(file: File, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

/** An Android document provider may serve a pipe, on which a handle throws or reads no bytes. */
async function readHead(file: File, byteCount: number): Promise<Uint8Array> {
  try {
    const head = readThroughHandle(file, byteCount);
    if (head.length > 0) return head;
  } catch (error) {
    reportHandledError('read through a file handle', error);
  }
  return (await file.bytes()).subarray(0, byteCount);
}

async function pickFile(): Promise<PickedFile | null> {
  // The overload that takes an options object reports every error as a cancellation.
  // No type filter: mail and cloud apps often label a JSON file as plain text or binary.
  const file = await File.pickFileAsync(undefined, '*/*').catch(ignoreCancellation);
  if (!(file instanceof File)) return null;
  return {
    byteCount: file.size,
    readHead: (byteCount) => readHead(file, byteCount),
    readText: () => file.text(),
    release() {
      // iOS hands over a temporary copy. On Android this is the user's own file.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    },
  };
}

export const backupFiles: BackupFiles = {
  pickFile,
  pickDirectory: Platform.OS === 'android' ? pickDirectory : undefined,
  shareFile,
  deleteCachedFiles,
};
