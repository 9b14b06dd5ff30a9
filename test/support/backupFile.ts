import { NOW } from './factories';

export function createBackupDocument(dataset, header = {}) {
  return {
    format: 'unsnag-backup',
    version: 2,
    exportedAt: NOW.toISOString(),
    ...dataset,
    ...header,
  };
}

/** Decodes as Android does: invalid bytes become U+FFFD, and a byte order mark remains. */
export function createPickedFile(content) {
  const bytes = Buffer.from(content);
  return {
    byteCount: bytes.length,
    readHead: jest.fn(async (byteCount) => bytes.subarray(0, byteCount)),
    readText: jest.fn(async () => bytes.toString()),
    release: jest.fn(),
  };
}

export function createPickedBackup(dataset, header = {}) {
  return createPickedFile(JSON.stringify(createBackupDocument(dataset, header)));
}

export function createBackupFilesMock() {
  return { shareFile: jest.fn(), pickFile: jest.fn(), deleteCachedFiles: jest.fn() };
}
