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

export function createPickedFile(content) {
  const bytes = Buffer.from(content);
  return { byteCount: bytes.length, readBytes: jest.fn(async () => bytes), release: jest.fn() };
}

export function createBackupFilesMock() {
  return { shareFile: jest.fn(), pickFile: jest.fn(), deleteCachedFiles: jest.fn() };
}
