import type { BackupFiles, ExportFile, PickedFile } from '@/types/backupFiles';

let downloadUrl: string | null = null;

function deleteCachedFiles(): void {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = null;
}

function downloadFile({ fileName, bytes }: ExportFile): void {
  deleteCachedFiles();
  downloadUrl = URL.createObjectURL(new Blob([bytes]));
  Object.assign(document.createElement('a'), { href: downloadUrl, download: fileName }).click();
}

async function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  return {
    byteCount: file.size,
    readHead: async (byteCount) => new Uint8Array(await file.slice(0, byteCount).arrayBuffer()),
    readText: () => file.text(),
    release: () => input.remove(),
  };
}

const hasDirectoryPicker = new URLSearchParams(location.search).get('files') === 'android';

/**
 * A file input stands in for the system's file picker, and a download for the share sheet and, with
 * `?files=android`, for the picked directory.
 */
export const browserBackupFiles: BackupFiles = {
  pickFile,
  pickDirectory: hasDirectoryPicker ? async () => ({ writeFile: downloadFile }) : undefined,
  shareFile: async (file) => downloadFile(file),
  deleteCachedFiles,
};
