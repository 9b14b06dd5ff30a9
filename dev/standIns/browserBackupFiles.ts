import type { BackupFiles, PickedFile } from '@/types/backupFiles';

let downloadUrl: string | null = null;

function deleteCachedFiles(): void {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = null;
}

async function downloadFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  deleteCachedFiles();
  downloadUrl = URL.createObjectURL(new Blob([bytes], { type: 'application/json' }));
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
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => input.remove(),
  };
}

/** A download stands in for the share sheet, and a file input for the system's file picker. */
export const browserBackupFiles: BackupFiles = {
  shareFile: downloadFile,
  pickFile,
  deleteCachedFiles,
};
