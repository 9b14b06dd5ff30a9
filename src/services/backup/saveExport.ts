import type { BackupFiles, ExportFile, PickedDirectory } from '@/types/backupFiles';

import { FileAccessError } from './backupFormat';

export async function shareExport(
  backupFiles: Pick<BackupFiles, 'shareFile'>,
  file: ExportFile,
): Promise<void> {
  try {
    await backupFiles.shareFile(file);
  } catch (error) {
    throw new FileAccessError('share', error);
  }
}

/** Resolves to the file's name or, without calling `createFile`, to null when the user cancels. */
export async function saveToDirectory(
  pickDirectory: () => Promise<PickedDirectory | null>,
  createFile: () => Promise<ExportFile>,
): Promise<string | null> {
  const directory = await pickDirectory().catch((error) => {
    throw new FileAccessError('pick', error);
  });
  if (!directory) return null;
  const file = await createFile();
  try {
    directory.writeFile(file);
  } catch (error) {
    throw new FileAccessError('write', error);
  }
  return file.fileName;
}
