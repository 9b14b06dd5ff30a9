import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFiles, PickedFile } from '@/types/backupFiles';

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'backups');
}

function deleteCachedFiles(): void {
  const directory = getCacheDirectory();
  if (directory.exists) directory.delete();
}

/** The file stays in the cache until the next backup: an Android app may read it after the sheet closes. */
async function shareFile(fileName: string, bytes: Uint8Array): Promise<void> {
  deleteCachedFiles();
  const directory = getCacheDirectory();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
    dialogTitle: 'Save a backup',
  });
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: mail and cloud apps often label a JSON file as plain text or binary.
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (!file) return null;
  return {
    byteCount: file.size,
    readBytes: () => file.bytes(),
    release() {
      // iOS hands over a temporary copy. On Android this is the user's own file.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    },
  };
}

export const backupFiles: BackupFiles = { shareFile, pickFile, deleteCachedFiles };
